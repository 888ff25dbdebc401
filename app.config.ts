import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const ID = "app.stressrelief.mindfulness";
const CREAM = "#FAF5EC";
const EMBLEM = "./assets/images/emblem.png";
const PRIVACY_URL = `${ID}://privacy`;
const FACE_ID = "Face ID unlocks your journal when the app lock is on.";

/** Passkeys belong to the server's domain, which must vouch for this app. */
const server = process.env.EXPO_PUBLIC_API_URL?.trim();
const passkeyDomains = server?.startsWith("https://")
  ? [`webcredentials:${new URL(server).hostname}`]
  : undefined;

const config: ExpoConfig = {
  name: "Stress Relief Mindfulness",
  slug: "stress-relief-mindfulness",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: ID,
    supportsTablet: true,
    associatedDomains: passkeyDomains,
  },
  android: {
    package: ID,
    adaptiveIcon: { foregroundImage: EMBLEM, backgroundColor: CREAM },
    allowBackup: false,
    permissions: [
      "android.permission.health.WRITE_MINDFULNESS",
      "android.permission.WAKE_LOCK",
    ],
    // The template and the libraries ask for these, for features that the app doesn't use.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.WRITE_SETTINGS",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  web: { output: "single" },
  extra: {
    privacy: {
      markdown: readFileSync(join(__dirname, "PRIVACY.md"), "utf8"),
      url: PRIVACY_URL,
    },
  },
  plugins: [
    // The first plugin's changes are made last.
    "./plugins/withNoPush",
    "./plugins/withNoIosBackup",
    "./plugins/withServerOnlyDependencies",
    [
      "expo-build-properties",
      {
        // The tracks are FLAC, which Android is sure to decode only from 8.1.
        android: { minSdkVersion: 27 },
        // Built with Xcode 27, an app with no scene manifest doesn't launch.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: EMBLEM,
        imageWidth: 240,
        backgroundColor: CREAM,
        dark: { image: EMBLEM, backgroundColor: "#000000" },
      },
    ],
    [
      "expo-audio",
      {
        microphonePermission:
          "The microphone records the voice notes that you add to a reflection.",
        enableBackgroundPlayback: true,
      },
    ],
    ["expo-local-authentication", { faceIDPermission: FACE_ID }],
    ["expo-secure-store", { faceIDPermission: FACE_ID }],
    [
      "expo-notifications",
      { icon: "./assets/images/notification.png", color: "#2F7774" },
    ],
    [
      "@kingstinct/react-native-healthkit",
      {
        background: false,
        NSHealthUpdateUsageDescription:
          "Your breathing sessions are saved to Health as mindful minutes.",
        NSHealthShareUsageDescription:
          "Nothing is read from Health. The app only adds mindful minutes.",
      },
    ],
    "react-native-health-connect",
    ["./plugins/withHealthPrivacyLink", PRIVACY_URL],
  ],
};

export default config;
