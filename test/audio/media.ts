import axios from "axios";

import { files } from "../__mocks__/expo-file-system";

/** The stand-in's tracks are tiny, so this is how long one is taken to last. */
const TRACK_S = 60;

const ADTS_RATES = [96, 88.2, 64, 48, 44.1, 32, 24, 22.05, 16, 12, 11.025, 8];

function adtsSeconds(bytes: Buffer) {
  let frames = 0;
  for (let at = 0; at + 7 <= bytes.length; frames++)
    at += Math.max(7, (bytes.readUInt32BE(at + 2) >> 5) & 0x1fff);
  return (frames * 1.024) / ADTS_RATES[(bytes[2] >> 2) & 15];
}

function secondsOf(bytes: Buffer) {
  const text = (at) => bytes.toString("latin1", at, at + 4);
  if (text(0) === "fLaC") return TRACK_S;
  if (text(0) === "RIFF" && text(8) === "WAVE") {
    const data = bytes.indexOf("data") + 8;
    const size = Math.min(bytes.readUInt32LE(data - 4), bytes.length - data);
    return size / bytes.readUInt32LE(28);
  }
  const header = text(4) === "ftyp" ? bytes.indexOf("mvhd") : -1;
  if (header > 0)
    return bytes[header + 4] === 0
      ? bytes.readUInt32BE(header + 20) / bytes.readUInt32BE(header + 16)
      : bytes.readUInt32BE(header + 32) / bytes.readUInt32BE(header + 24);
  return bytes[0] === 0xff && bytes[1] >= 0xf0 ? adtsSeconds(bytes) : null;
}

/** Really reads a source, from the server or the device's files. Null if it can't be played. */
export async function readDuration(uri: string): Promise<number | null> {
  try {
    const bytes: Uint8Array = uri.startsWith("file:")
      ? files.get(uri)
      : (await axios.get(uri, { responseType: "arraybuffer" })).data;
    return secondsOf(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  } catch {
    return null;
  }
}
