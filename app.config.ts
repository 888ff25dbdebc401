import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const ID = "app.stressrelief.mindfulness";
const CREAM = "#FAF5EC";

const config: ExpoConfig = {
  name: "Stress Relief Mindfulness",
  slug: "stress-relief-mindfulness",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: { bundleIdentifier: ID, supportsTablet: true },
  android: {
    package: ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/emblem.png",
      backgroundColor: CREAM,
    },
  },
  web: { output: "single", favicon: "./assets/images/icon.png" },
};

export default config;
