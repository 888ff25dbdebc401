// Mends the faults in expo-audio's native source that JavaScript can't work round. `buildFromSource`
// in package.json has both platforms compile this source instead of taking the prebuilt library.
import { readFileSync, renameSync, writeFileSync } from "node:fs";

const ANDROID =
  "node_modules/expo-audio/android/src/main/java/expo/modules/audio";
const IOS = "node_modules/expo-audio/ios";

const PATCHES = [
  {
    fault: "sound goes on through the speaker when headphones disconnect",
    file: `${ANDROID}/AudioPlayer.kt`,
    from: ".setAudioAttributes(AudioAttributes.DEFAULT, false)\n",
    to: ".setAudioAttributes(AudioAttributes.DEFAULT, false)\n    .setHandleAudioBecomingNoisy(true)\n",
  },
  {
    fault: "an interrupted podcast starts again when the sound ends",
    file: `${ANDROID}/AudioModule.kt`,
    from: /(?<=InterruptionMode\.DO_NOT_MIX\) \{\s+)AudioManager\.AUDIOFOCUS_GAIN_TRANSIENT\n/g,
    to: "AudioManager.AUDIOFOCUS_GAIN // not transient\n",
  },
  {
    fault: "setting the audio mode during a call turns the speakerphone on",
    file: `${ANDROID}/AudioModule.kt`,
    from: "updatePlaySoundThroughEarpiece(mode.shouldRouteThroughEarpiece ?: false)",
    to: "if (mode.shouldRouteThroughEarpiece == true) updatePlaySoundThroughEarpiece(true)",
  },
  {
    fault: "overlapping claims of the lock screen share an id, which crashes",
    file: `${ANDROID}/service/AudioControlsService.kt`,
    from: "MediaSession.Builder(context, sessionPlayer)\n",
    to: "MediaSession.Builder(context, sessionPlayer).setId(java.util.UUID.randomUUID().toString())\n",
  },
  {
    fault: "an interrupted podcast starts again when the sound ends",
    file: `${IOS}/AudioModule.swift`,
    from: "setActive(isActive, options: isActive ? [] : [.notifyOthersOnDeactivation])",
    to: "setActive(isActive, options: [])",
  },
  {
    fault: "each status asks for a date, which freezes the app during a load",
    file: `${IOS}/AudioPlayer.swift`,
    from: '"currentOffsetFromLive": currentOffsetFromLive,',
    to: '"currentOffsetFromLive": nil,',
  },
];

for (const { fault, file, from, to } of PATCHES) {
  const source = readFileSync(file, "utf8");
  if (source.includes(to)) continue;
  const patched = source.replaceAll(from, to);
  if (patched === source)
    throw new Error(`${file} has no place for the patch of: ${fault}.`);
  // A package manager may have linked the file to a store that other projects share.
  writeFileSync(`${file}.patched`, patched);
  renameSync(`${file}.patched`, file);
}
