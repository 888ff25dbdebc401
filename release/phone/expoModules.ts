import { randomUUID } from "node:crypto";

import { withStubs } from "./stubs";

class EventEmitter {
  #listeners = new Set();
  addListener(event, listener) {
    const entry = { event, listener };
    this.#listeners.add(entry);
    return { remove: () => this.#listeners.delete(entry) };
  }
  emit(event, details) {
    for (const entry of [...this.#listeners])
      if (entry.event === event) entry.listener(details);
  }
}

class SharedObject extends EventEmitter {
  release() {}
}

/** Each file is a list of the chunks written to it. */
function fileSystem(files) {
  class Entry {
    constructor(readonly uri) {}
    validatePath() {}
    #within = () => [...files.keys()].filter((uri) => uri.startsWith(this.uri));
    get exists() {
      return this.#within().length > 0;
    }
    delete() {
      for (const uri of this.#within()) files.delete(uri);
    }
  }
  return {
    cacheDirectory: "file:///cache/",
    documentDirectory: "file:///documents/",
    FileSystemDirectory: class extends Entry {
      create() {}
      listAsRecords() {
        return [];
      }
    },
    FileSystemFile: class extends Entry {
      create() {
        files.set(this.uri, []);
      }
      open() {
        return {
          writeBytes: (bytes) => files.get(this.uri).push(Buffer.from(bytes)),
          close() {},
        };
      }
    },
  };
}

/** Plays WAV files by the native clock. The Jest double has the library's quirks; this has none. */
function audio({ clock, players }, files) {
  class AudioPlayer extends SharedObject {
    playing = false;
    loop = false;
    duration = 0;
    currentTime = 0;
    hasLockScreen = false;
    #timer;

    constructor(
      _source,
      readonly intervalMs,
    ) {
      super();
      players.push(this);
    }
    get paused() {
      return !this.playing;
    }
    get currentStatus() {
      const { playing, loop, duration, currentTime } = this;
      const isLoaded = duration > 0;
      const playbackState = isLoaded ? "ready" : "idle";
      return { playing, loop, duration, currentTime, isLoaded, playbackState };
    }
    #report(news = {}) {
      const status = { ...this.currentStatus, ...news };
      queueMicrotask(() => this.emit("playbackStatusUpdate", status));
    }
    replace({ uri }) {
      const wav = Buffer.concat(files.get(uri));
      this.duration = (wav.length - 44) / wav.readUInt32LE(28);
      this.currentTime = 0;
      this.#report();
    }
    play() {
      if (this.playing) return;
      this.playing = true;
      this.#timer = clock.nativeInterval(() => {
        const reached = this.currentTime + this.intervalMs / 1000;
        this.currentTime = Math.min(reached, this.duration);
        const didJustFinish = reached >= this.duration;
        if (didJustFinish) this.pause();
        this.#report({ didJustFinish });
      }, this.intervalMs);
      this.#report();
    }
    pause() {
      this.playing = false;
      clock.cancel(this.#timer);
    }
    async seekTo(seconds) {
      this.currentTime = seconds;
    }
    setActiveForLockScreen(active) {
      this.hasLockScreen = active;
    }
    clearLockScreenControls() {
      this.hasLockScreen = false;
    }
    remove() {}
  }
  return { AudioPlayer };
}

/** The `expo` global, through which Expo's libraries reach their native halves. */
export function expoGlobal(device, appConfig) {
  const files = new Map();
  const secrets = new Map();
  const impact = async () => void device.impacts.push(device.clock.now);
  const known = {
    ExponentConstants: { manifest: appConfig, executionEnvironment: "bare" },
    ExpoAsset: { downloadAsync: async (url) => url },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoLinking: { getLinkingURL: () => null },
    ExpoCrypto: {
      randomUUID,
      getRandomValues: (array) => crypto.getRandomValues(array),
    },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key) => secrets.get(key) ?? null,
      setValueWithKeyAsync: async (value, key) => void secrets.set(key, value),
      deleteValueWithKeyAsync: async (key) => void secrets.delete(key),
    },
    ReactNativePasskeys: { isSupported: () => true },
    ExpoHaptics: { impactAsync: impact },
    FileSystem: fileSystem(files),
    ExpoAudio: audio(device, files),
  };
  return {
    modules: withStubs(known),
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject,
    SharedRef: SharedObject,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}
