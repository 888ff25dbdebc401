import { deleteDB, openDB, type IDBPDatabase } from "idb";

import type { Database } from "./database";

/** The layout is AsyncStorage's. That library never closes a database, so none that it opens can be deleted. */
const STORE = "entries";

export function openDatabase(name: string): Database {
  let connection: Promise<IDBPDatabase> | undefined;
  let erased = false;

  function close(): void {
    erased = true;
    connection?.then((db) => db.close()).catch(() => undefined);
    connection = undefined;
  }

  async function forWriting(): Promise<IDBPDatabase> {
    if (erased) throw new Error("The database has been deleted.");
    connection ??= openDB(name, 1, {
      upgrade: (db) => db.createObjectStore(STORE),
      // Another tab is deleting it.
      blocking: close,
      terminated: () => (connection = undefined),
    }).catch((error) => {
      connection = undefined;
      throw error;
    });
    return connection;
  }

  /** Null when there is no database, since opening one would create it. */
  async function ifExists(): Promise<IDBPDatabase | null> {
    const exists =
      connection !== undefined ||
      (await indexedDB.databases()).some((each) => each.name === name);
    return exists && !erased ? forWriting() : null;
  }

  return {
    async getMany(keys) {
      const store = (await ifExists())?.transaction(STORE).store;
      const texts = await Promise.all(keys.map((key) => store?.get(key)));
      return Object.fromEntries(keys.map((key, i) => [key, texts[i] ?? null]));
    },
    async setMany(entries) {
      const { store, done } = (await forWriting()).transaction(
        STORE,
        "readwrite",
      );
      await Promise.all([
        done,
        ...Object.entries(entries).map(([key, text]) => store.put(text, key)),
      ]);
    },
    async removeMany(keys) {
      const db = await ifExists();
      if (!db) return;
      const { store, done } = db.transaction(STORE, "readwrite");
      await Promise.all([done, ...keys.map((key) => store.delete(key))]);
    },
    async keys(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const keys = await (await ifExists())?.getAllKeys(STORE, range);
      return (keys ?? []) as string[];
    },
    async erase() {
      // Emptied first, because a frozen tab can put the deletion off until it wakes or closes.
      await (await ifExists())?.clear(STORE);
      close();
      await new Promise((done, fail) =>
        deleteDB(name, { blocked: done }).then(done, fail),
      );
    },
  };
}

let asked = false;

/** A browser that is short of space may otherwise evict entries that the server lacks. */
export function askToPersist(): void {
  if (asked) return;
  asked = true;
  navigator.storage?.persist?.().catch(() => undefined);
}
