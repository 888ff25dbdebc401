import { playableName } from "../take";

test.each([
  ["Chromium's", "1a45dfa39f428681", "a1.take", "a1.webm"],
  ["Firefox's", "4f67675300020000", "a1.take", "a1.ogg"],
  ["Safari's", "0000001c66747970", "a1.take", "a1.m4a"],
  ["a phone's", "fff15040175ffc00", "recording-1.aac", "recording-1.aac"],
])("%s recording is named for its container", (_whose, start, name, played) => {
  expect(playableName({ name, bytes: Buffer.from(start, "hex") })).toBe(played);
});
