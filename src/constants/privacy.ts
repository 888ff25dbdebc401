import Constants from "expo-constants";

/** From app.config.ts: the text of PRIVACY.md, and the link that asks for it. */
export const PRIVACY: { markdown: string; url: string } =
  Constants.expoConfig?.extra?.privacy;
