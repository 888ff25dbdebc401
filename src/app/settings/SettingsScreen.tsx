import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AccountSettings from "@/src/components/account/AccountSettings";
import PasskeySettings from "@/src/components/account/PasskeySettings";
import BreathingSettings from "@/src/components/breathing/BreathingSettings";
import Page from "@/src/components/common/Page";
import HealthSettings from "@/src/components/health/HealthSettings";
import LockSettings from "@/src/components/lock/LockSettings";
import SubscriptionSettings from "@/src/components/premium/SubscriptionSettings";
import ReminderSettings from "@/src/components/reminder/ReminderSettings";
import AboutSettings from "@/src/components/settings/AboutSettings";
import AppearanceSettings from "@/src/components/settings/AppearanceSettings";
import InstallSettings from "@/src/components/settings/InstallSettings";
import AudioCacheSettings from "@/src/components/sounds/AudioCacheSettings";

export default function SettingsScreen(): ReactElement {
  return (
    <Page intro="Each setting saves itself.">
      <View style={styles.sections}>
        <LockSettings />
        <BreathingSettings />
        <ReminderSettings />
        <HealthSettings />
        <AppearanceSettings />
        <InstallSettings />
        <AudioCacheSettings />
        <SubscriptionSettings />
        <PasskeySettings />
        <AccountSettings />
        <AboutSettings />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ sections: { gap: 36 } });
