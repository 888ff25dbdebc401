export * from "../audio/mode";
export * from "../audio/player";
export * from "../audio/recorder";
