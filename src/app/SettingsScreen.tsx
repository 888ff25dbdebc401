import type { ReactElement } from "react";

import Page from "@/src/components/common/Page";
import AboutSettings from "@/src/components/settings/AboutSettings";
import AccountSettings from "@/src/components/settings/AccountSettings";
import AppearanceSettings from "@/src/components/settings/AppearanceSettings";
import AudioCacheSettings from "@/src/components/settings/AudioCacheSettings";
import BreathingSettings from "@/src/components/settings/BreathingSettings";
import HealthSettings from "@/src/components/settings/HealthSettings";
import InstallSettings from "@/src/components/settings/InstallSettings";
import LockSettings from "@/src/components/settings/LockSettings";
import PasskeySettings from "@/src/components/settings/PasskeySettings";
import ReminderSettings from "@/src/components/settings/ReminderSettings";
import SubscriptionSettings from "@/src/components/settings/SubscriptionSettings";

export default function SettingsScreen(): ReactElement {
  return (
    <Page intro="Each setting saves itself.">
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
    </Page>
  );
}
