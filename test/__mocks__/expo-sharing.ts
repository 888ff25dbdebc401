import { onNewDevice } from "../device";
import { File } from "./expo-file-system";

export const sheet = {
  /** What the sheet was given, oldest first. */
  shared: [] as { name: string; mimeType?: string; bytes: Uint8Array }[],
  /** Awaited while the sheet is up. */
  whileOpen: null as null | (() => unknown),
};

onNewDevice(() => Object.assign(sheet, { shared: [], whileOpen: null }));

export async function shareAsync(uri, { mimeType = undefined } = {}) {
  const file = new File(uri);
  sheet.shared.push({ name: file.name!, mimeType, bytes: await file.bytes() });
  await sheet.whileOpen?.();
}
