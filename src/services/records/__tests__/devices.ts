import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { setTimeout as realSleep } from "node:timers/promises";

import { createApi } from "@/src/services/api/client";
import {
  AccountStorage,
  openAccountStorage,
} from "@/src/services/storage/accountStorage";
import { openDatabase } from "@/src/services/storage/database";
import { openFolder } from "@/src/services/storage/folder";
import {
  writeMood,
  writeMoodDeletion,
  writeReflection,
  writeReflectionDeletion,
} from "@/src/services/records/recordWrites";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
import { moveClock } from "@/test/clock";
import { standIn, withStandIn } from "@/test/standIn";

import { Outbox } from "../outbox";

const SILENCE = new Uint8Array(
  readFileSync(`${__dirname}/samples/silence.m4a`),
);

/** The stand-in, and a clock that stands still, so that no backoff ends by itself. */
export function withDevices() {
  withStandIn();
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
}

/** Waits for real calls to make `check` pass. The clock moves on `stepMs` each time. */
export async function eventually(check, stepMs = 0) {
  for (let left = 1000; ; left--) {
    try {
      return await check();
    } catch (error) {
      if (left === 0) throw error;
    }
    await realSleep(10);
    await moveClock(stepMs);
  }
}

/** One run of the app's storage and outbox. Runs that share a `name` share a disk, as restarts and tabs do. */
export class Device {
  storage: AccountStorage;
  outbox: Outbox;
  unreadable = jest.fn();
  events = {
    fetching: jest.fn(),
    conflict: jest.fn(),
    passedOver: jest.fn(),
    refused: jest.fn(),
  };
  calls: string[] = [];
  /** Stands between the device and the server. */
  network = (_call: string, send, _options?): Promise<any> => send();

  constructor(
    readonly member,
    readonly name: string = randomUUID(),
  ) {
    const api = createApi(member.token);
    this.storage = new AccountStorage(
      member.user.id,
      openDatabase(name),
      openFolder("document", "voice", name),
      {
        changed() {},
        unreadable: this.unreadable,
      },
    );
    this.outbox = new Outbox(
      (method, url, options) => {
        this.calls.push(`${method} ${url}`);
        return this.network(
          `${method} ${url}`,
          () => api(method, url, options),
          options,
        );
      },
      this.storage,
      async () => {},
    );
    this.outbox.reportTo(this.events);
  }

  get disk() {
    return disk.rows(this.name);
  }

  /** Its reflections, without the deleted ones. */
  get reflections(): any[] {
    return this.storage.tables.reflections
      .all()
      .map(({ record }) => record)
      .filter(({ deleted }) => !deleted);
  }

  get checkIns(): any[] {
    return this.storage.tables.moods
      .all()
      .map(({ record }) => record)
      .filter(({ deleted }) => !deleted);
  }

  get bodies() {
    return this.reflections.map(({ body }) => body).sort();
  }

  row(id) {
    const { moods, reflections } = this.storage.tables;
    return (reflections.get(id) ?? moods.get(id))!;
  }

  async restarted() {
    this.outbox.stop();
    const next = new Device(this.member, this.name);
    await next.storage.load();
    return next;
  }

  /** Comes online for as long as there is something to do. */
  async sync() {
    this.outbox.setOnline(true);
    await this.outbox.syncNow();
    this.outbox.setOnline(false);
  }

  /** Resolves to the fields of a new voice note, whose last byte is `mark`. */
  async record(mark = 0) {
    const voicePath = `${randomUUID()}.m4a`;
    await this.storage.voices.write(
      voicePath,
      Uint8Array.of(...SILENCE.slice(0, -1), mark),
    );
    return { voicePath, voiceDurationS: 1 };
  }

  write(body, fields = {}) {
    const now = new Date().toISOString();
    const made = {
      id: randomUUID(),
      userId: this.member.user.id,
      createdAt: now,
      updatedAt: now,
    };
    return writeReflection(this.storage, null, {
      ...made,
      body,
      ...fields,
    } as any);
  }

  edit(id, body, fields = {}) {
    const base: any = this.row(id).record;
    return writeReflection(this.storage, base, {
      ...base,
      body,
      updatedAt: new Date().toISOString(),
      ...fields,
    });
  }

  delete(id) {
    const seen: any = this.row(id).record;
    const write = this.storage.tables.moods.get(id)
      ? writeMoodDeletion
      : writeReflectionDeletion;
    return write(this.storage, seen);
  }

  editCheckIn(id, fields) {
    const base: any = this.row(id).record;
    return writeMood(this.storage, { ...base, ...fields }, base);
  }

  async checkIn(fields = {}) {
    const id = randomUUID();
    const createdAt = new Date().toISOString();
    await writeMood(this.storage, {
      id,
      userId: this.member.user.id,
      mood: 3,
      tags: [],
      note: "",
      createdAt,
      localDate: createdAt.slice(0, 10),
      ...fields,
    });
    return id;
  }

  /** Leaves all that it holds as a stranded account, and resolves to that account's id. */
  async strand() {
    this.outbox.stop();
    const id = randomUUID();
    for (const [key, text] of this.disk)
      disk.rows(`account-${id}`).set(key, text);
    const { voices } = openAccountStorage(id);
    for (const name of await this.storage.voices.names())
      await voices.write(name, await this.storage.voices.read(name));
    return id;
  }

  /** Changes a stored value as an earlier release would, behind this run's back. */
  rewrite(key, change) {
    const stored = JSON.parse(this.disk.get(key)!);
    change(stored.value);
    this.disk.set(key, JSON.stringify(stored));
  }

  async bodiesOnServer() {
    const records: any[] = await standIn.records(
      "reflections",
      this.member.token,
    );
    return records
      .filter(({ deleted }) => !deleted)
      .map(({ body }) => body)
      .sort();
  }
}

export async function twoDevices() {
  const member = await standIn.signIn();
  return [
    new Device(member),
    new Device(await standIn.signIn(member.user.email)),
  ];
}

export async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}

export const backUp = () => standIn.call("POST", "/__stand-in/backup");
export const restore = () => standIn.call("POST", "/__stand-in/restore");
