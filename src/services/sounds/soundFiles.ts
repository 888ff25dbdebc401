import { Directory, File, Paths } from "expo-file-system";

/** The cached audio files, by name. The system may remove any of them at any time. */
export interface SoundFiles {
  names(): Promise<string[]>;
  /** Null when the file is gone. */
  sizeOf(name: string): Promise<number | null>;
  /** An address that a Speaker can open. */
  uriOf(name: string): Promise<string>;
  /** A failure can leave part of the file behind. */
  download(url: string, name: string, signal: AbortSignal): Promise<void>;
  remove(name: string): Promise<void>;
}

const folder = (): Directory => new Directory(Paths.cache, "sounds");
const file = (name: string): File => new File(folder(), name);

export const soundFiles: SoundFiles = {
  names: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
  sizeOf: async (name) => (file(name).exists ? file(name).size : null),
  uriOf: async (name) => file(name).uri,
  async download(url, name, signal) {
    folder().create({ intermediates: true, idempotent: true });
    await File.downloadFileAsync(url, file(name), { signal });
  },
  async remove(name) {
    if (file(name).exists) file(name).delete();
  },
};
