import { openFolder } from "../storage/folder";

/** Where expo-audio records, on Android and on iOS. */
const FOLDERS = ["Audio", "ExpoAudio"];

/** A recording that was killed with the app has no index, so it can't be played. It mustn't outlast its account. */
export async function removeUnfinishedRecordings(): Promise<void> {
  for (const name of FOLDERS) await openFolder("cache", name).clear();
}
