import { readFileSync } from "node:fs";

// Where scripts/patchExpoAudio.mjs changes the library, the double does what the installed source says.

const read = (file) => readFileSync(`node_modules/expo-audio/${file}`, "utf8");
const kotlin = (file) =>
  read(`android/src/main/java/expo/modules/audio/${file}.kt`);

export const androidSource = {
  pausesWithoutHeadphones: kotlin("AudioPlayer").includes(
    ".setHandleAudioBecomingNoisy(true)",
  ),
  takesTransientFocus:
    /DO_NOT_MIX\) \{\s+AudioManager\.AUDIOFOCUS_GAIN_TRANSIENT/.test(
      kotlin("AudioModule"),
    ),
  routesAtEachMode: kotlin("AudioModule").includes(
    "updatePlaySoundThroughEarpiece(mode.",
  ),
  sessionsShareAnId: /MediaSession\.Builder\([^)]*\)(?!\.setId)/.test(
    kotlin("service/AudioControlsService"),
  ),
};

export const iosSource = {
  notifiesOthers: /setActive\(isActive.*notifyOthersOnDeactivation/.test(
    read("ios/AudioModule.swift"),
  ),
  asksForDate: read("ios/AudioPlayer.swift").includes(
    ": currentOffsetFromLive,",
  ),
};
