import { deleteDB, openDB, type IDBPDatabase, type IDBPObjectStore } from "idb";

import type { Database } from "./database";
import { withTimeLimit } from "./readTimeout";
import { StorageStalled } from "./storageError";

// WebKit freezes a page that is suspended, or kept for the Back button, even in the middle of a
// transaction, and every other page then waits for ever. So no transaction here needs its page in
// order to finish, and a page that is kept closes its connection.

/** The layout is AsyncStorage's. That library never closes a database, so none that it opens can be deleted. */
const STORE = "entries";
const LONGEST_WAIT_MS = 4000;

type Store<Mode extends IDBTransactionMode> = IDBPObjectStore<
  unknown,
  [typeof STORE],
  typeof STORE,
  Mode
>;

/** Makes the requests in one transaction, and commits it without waiting for their answers. */
async function transact<Mode extends IDBTransactionMode, T>(
  db: IDBPDatabase | null,
  mode: Mode,
  request: (store: Store<Mode>) => Promise<T>[],
): Promise<T[]> {
  if (!db) return [];
  const transaction = db.transaction(STORE, mode);
  const answers = Promise.all(request(transaction.store));
  transaction.commit();
  return (await Promise.all([answers, transaction.done]))[0];
}

/** `transact` with a time limit, since a frozen tab of an earlier release can still hold the database. */
function transactSoon<Mode extends IDBTransactionMode, T>(
  opening: Promise<IDBPDatabase | null>,
  mode: Mode,
  request: (store: Store<Mode>) => Promise<T>[],
): Promise<T[]> {
  return withTimeLimit(
    opening.then((db) => transact(db, mode, request)),
    LONGEST_WAIT_MS,
    () => new StorageStalled(),
  );
}

export function openDatabase(name: string): Database {
  let connection: Promise<IDBPDatabase> | undefined;
  let erased = false;

  function close(): void {
    erased = true;
    connection?.then((db) => db.close()).catch(() => undefined);
    connection = undefined;
  }

  async function connect(): Promise<IDBPDatabase> {
    const db = await openDB(name, 1, {
      upgrade: (created) => created.createObjectStore(STORE),
      // Another tab is deleting it.
      blocking: close,
      terminated: () => (connection = undefined),
    });
    addEventListener(
      "pagehide",
      ({ persisted }) => {
        if (!persisted) return;
        db.close();
        connection = undefined;
      },
      { once: true },
    );
    return db;
  }

  async function orCreated(): Promise<IDBPDatabase> {
    if (erased) throw new Error("The database has been deleted.");
    return (connection ??= connect().catch((error) => {
      connection = undefined;
      throw error;
    }));
  }

  /** Null when there is no database, since opening one would create it. */
  async function ifExists(): Promise<IDBPDatabase | null> {
    const exists =
      connection !== undefined ||
      (await indexedDB.databases()).some((each) => each.name === name);
    return exists && !erased ? orCreated() : null;
  }

  return {
    // The first read or write meets any failure again, and reports it.
    open: () => void orCreated().catch(() => undefined),
    // Its callers set their own limit, and some still use an answer that comes late.
    async getMany(keys) {
      const texts = await transact(await ifExists(), "readonly", (store) =>
        keys.map((key) => store.get(key)),
      );
      return Object.fromEntries(keys.map((key, i) => [key, texts[i] ?? null]));
    },
    async setMany(entries) {
      await transactSoon(orCreated(), "readwrite", (store) =>
        Object.entries(entries).map(([key, text]) => store.put(text, key)),
      );
    },
    async removeMany(keys) {
      await transactSoon(ifExists(), "readwrite", (store) =>
        keys.map((key) => store.delete(key)),
      );
    },
    async keys(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys] = await transactSoon(ifExists(), "readonly", (store) => [
        store.getAllKeys(range),
      ]);
      return (keys ?? []) as string[];
    },
    async erase() {
      // Emptied first, because a frozen tab can put the deletion off until it wakes or closes.
      await transact(await ifExists(), "readwrite", (store) => [store.clear()]);
      close();
      await new Promise((done, fail) =>
        deleteDB(name, { blocked: done }).then(done, fail),
      );
    },
  };
}

let asked = false;

/** Asks the browser to keep the databases. One that is short of space may otherwise evict entries that the server lacks. */
export function askToPersist(): void {
  if (asked) return;
  asked = true;
  navigator.storage?.persist?.().catch(() => undefined);
}
