import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import Page from "@/src/components/common/Page";
import AboutSettings from "@/src/components/settings/AboutSettings";
import AccountSettings from "@/src/components/account/AccountSettings";
import AppearanceSettings from "@/src/components/settings/AppearanceSettings";
import AudioCacheSettings from "@/src/components/sounds/AudioCacheSettings";
import BreathingSettings from "@/src/components/breathing/BreathingSettings";
import HealthSettings from "@/src/components/health/HealthSettings";
import InstallSettings from "@/src/components/settings/InstallSettings";
import LockSettings from "@/src/components/lock/LockSettings";
import PasskeySettings from "@/src/components/account/PasskeySettings";
import ReminderSettings from "@/src/components/reminder/ReminderSettings";
import SubscriptionSettings from "@/src/components/premium/SubscriptionSettings";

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
