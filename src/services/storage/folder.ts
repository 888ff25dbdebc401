import { Directory, File, Paths } from "expo-file-system";

type Bytes = Uint8Array<ArrayBuffer>;

/** Files by name. Full paths are never stored: iOS changes them on update. */
export interface Folder {
  names(): Promise<string[]>;
  /** Null when there is no such file. */
  sizeOf(name: string): Promise<number | null>;
  read(name: string): Promise<Bytes>;
  /** An address that a player can open. */
  uriOf(name: string): Promise<string>;
  /** The file appears whole or not at all. */
  write(name: string, bytes: Bytes): Promise<void>;
  /** A failure can leave part of the file behind. */
  download(url: string, name: string, signal: AbortSignal): Promise<void>;
  remove(name: string): Promise<void>;
  /** Removes them all, and any that was left half written. */
  clear(): Promise<void>;
}

const PARTIAL = ".part";

/** The system may remove a file from "cache" at any time. */
export function openFolder(
  root: "document" | "cache",
  ...path: string[]
): Folder {
  const folder = new Directory(Paths[root], ...path);
  const file = (name: string): File => new File(folder, name);
  const create = (): void =>
    folder.create({ intermediates: true, idempotent: true });
  return {
    names: async () =>
      (folder.exists ? folder.list() : [])
        .map(({ name }) => name)
        .filter((name) => !name.endsWith(PARTIAL)),
    sizeOf: async (name) => (file(name).exists ? file(name).size : null),
    read: (name) => file(name).bytes(),
    uriOf: async (name) => file(name).uri,
    async write(name, bytes) {
      create();
      const partial = file(name + PARTIAL);
      partial.write(bytes);
      await partial.move(file(name), { overwrite: true });
    },
    async download(url, name, signal) {
      create();
      await File.downloadFileAsync(url, file(name), { signal });
    },
    async remove(name) {
      if (file(name).exists) file(name).delete();
    },
    async clear() {
      if (folder.exists) folder.delete();
    },
  };
}

/** Lets go of an address from `uriOf`. A phone's holds nothing. */
export function revokeUri(_uri: string): void {}
