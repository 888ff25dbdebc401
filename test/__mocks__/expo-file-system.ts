import axios from "axios";
import type { DownloadOptions } from "expo-file-system";

import { onNewDevice } from "../device";

/** Every file on the device, by URI. */
export const files = new Map<string, Uint8Array>();

/** `before` holds a download up, and `cutShort` ends it early without an error. */
export const downloads = {
  count: 0,
  before: Promise.resolve(),
  cutShort: false,
};

/** While it is `full`, every write of a file throws. */
export const fileSystem = { full: false };

function checkRoom() {
  if (fileSystem.full) throw new Error("ENOSPC (No space left on device)");
}

onNewDevice(() => {
  fileSystem.full = false;
  files.clear();
  Object.assign(downloads, {
    count: 0,
    before: Promise.resolve(),
    cutShort: false,
  });
});

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts
      .map((part) => (part.uri ?? part).replace(/\/$/, ""))
      .join("/");
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
}

export class File extends Entry {
  /** As on Android, it writes straight to the destination, and a failure leaves that behind. */
  static async downloadFileAsync(
    url: string,
    to: File,
    { signal }: DownloadOptions = {},
  ) {
    if (to.exists) throw new Error("Destination already exists");
    downloads.count += 1;
    to.create();
    await downloads.before;
    const { data } = await axios.get(url, { responseType: "arraybuffer" });
    if (signal?.aborted) throw new Error("The operation was aborted.");
    to.write(downloads.cutShort ? data.subarray(0, 10) : data);
    return to;
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  async bytes() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return files.get(this.uri)!.slice();
  }
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error("File already exists");
    files.set(this.uri, new Uint8Array());
  }
  /** Writes begin at the start of the file. */
  open() {
    const { uri } = this;
    if (!this.exists) throw new Error(`No such file: ${uri}`);
    let room = files.get(uri)!.slice();
    let closed = false;
    const handle = {
      offset: 0,
      size: room.length,
      writeBytes(bytes) {
        if (closed) throw new Error("File handle is closed");
        checkRoom();
        const end = handle.offset + bytes.length;
        if (end > room.length) {
          const larger = new Uint8Array(2 * end);
          larger.set(room);
          room = larger;
        }
        room.set(bytes, handle.offset);
        handle.offset = end;
        handle.size = Math.max(handle.size, end);
        if (files.has(uri)) files.set(uri, room.subarray(0, handle.size));
      },
      close: () => void (closed = true),
    };
    return handle;
  }
  write(content) {
    checkRoom();
    files.set(this.uri, Uint8Array.from(Buffer.from(content)));
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }
  async move(to, { overwrite = false } = {}) {
    const { uri } = to instanceof Directory ? new File(to, this.name) : to;
    if (files.has(uri) && !overwrite)
      throw new Error("Destination already exists");
    files.set(uri, await this.bytes());
    files.delete(this.uri);
    this.uri = uri;
  }
}

export class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
  delete() {
    for (const file of this.list()) file.delete();
  }
}

export const Paths = {
  document: new Directory("file:///documents"),
  cache: new Directory("file:///cache"),
};
