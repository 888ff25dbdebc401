export * from "../audio/mode";
export * from "../audio/player";
