import {
  createAsyncStorage,
  type AsyncStorage,
} from "@react-native-async-storage/async-storage";

/** Texts by key. A `setMany` is stored whole or not at all. */
export interface Database extends Pick<
  AsyncStorage,
  "getMany" | "setMany" | "removeMany"
> {
  /** Starts to open it, and creates it if need be. A first read is then quicker. */
  open(): void;
  keys(prefix: string): Promise<string[]>;
  erase(): Promise<void>;
}

export function openDatabase(name: string): Database {
  const storage = createAsyncStorage(name);
  return {
    open() {},
    getMany: (keys) => storage.getMany(keys),
    setMany: (entries) => storage.setMany(entries),
    removeMany: (keys) => storage.removeMany(keys),
    keys: async (prefix) =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)),
    erase: () => storage.clear(),
  };
}

/** A phone never evicts an app's databases. */
export function askToPersist(): void {}
