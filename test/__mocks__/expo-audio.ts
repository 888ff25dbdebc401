export { setAudioModeAsync } from "../audio/mode";
export { createAudioPlayer } from "../audio/player";
export * from "../audio/recorder";
export { setIsAudioActiveAsync } from "../audio/system";
