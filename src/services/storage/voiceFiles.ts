import { Directory, File, Paths } from "expo-file-system";

/** One account's voice notes, by file name. Full paths are never stored: iOS changes them on update. */
export interface VoiceFiles {
  names(): Promise<string[]>;
  read(name: string): Promise<Uint8Array<ArrayBuffer>>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(name: string): Promise<void>;
  /** Removes them all, and any that was left half written. */
  clear(): Promise<void>;
}

const PARTIAL = ".part";

export function voiceFolder(userId: string): Directory {
  return new Directory(Paths.document, "voice", userId);
}

export function openVoiceFiles(userId: string): VoiceFiles {
  const folder = voiceFolder(userId);
  return {
    names: async () =>
      folder.exists
        ? folder
            .list()
            .map(({ name }) => name)
            .filter((name) => !name.endsWith(PARTIAL))
        : [],
    read: (name) => new File(folder, name).bytes(),
    async write(name, bytes) {
      folder.create({ intermediates: true, idempotent: true });
      const partial = new File(folder, name + PARTIAL);
      partial.write(bytes);
      await partial.move(new File(folder, name), { overwrite: true });
    },
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
    async clear() {
      if (folder.exists) folder.delete();
    },
  };
}
