// Makes expo-audio pause on Android when headphones disconnect. As published, it goes on through the
// speaker, even with a voice note. `buildFromSource` in package.json has Gradle compile this source.
import { readFileSync, rmSync, writeFileSync } from "node:fs";

const FILE =
  "node_modules/expo-audio/android/src/main/java/expo/modules/audio/AudioPlayer.kt";
const ANCHOR = "    .setAudioAttributes(AudioAttributes.DEFAULT, false)\n";
const LINE = "    .setHandleAudioBecomingNoisy(true)\n";

const source = readFileSync(FILE, "utf8");
if (!source.includes(LINE)) {
  if (!source.includes(ANCHOR))
    throw new Error(`The headphones patch no longer applies to ${FILE}.`);
  // A package manager may have linked the file to a store that other projects share.
  rmSync(FILE);
  writeFileSync(FILE, source.replace(ANCHOR, ANCHOR + LINE));
}
