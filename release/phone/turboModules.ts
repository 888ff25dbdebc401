import { WINDOW } from "./screen";
import { withStubs } from "./stubs";

const constants = (values, methods = {}) => ({
  getConstants: () => values,
  ...methods,
});

function asyncStorage() {
  const databases = new Map();
  const rows = (name) =>
    databases.get(name) ?? databases.set(name, new Map()).get(name);
  return {
    getKeys: async (name) => [...rows(name).keys()],
    getValues: async (name, keys) =>
      keys.map((key) => ({ key, value: rows(name).get(key) ?? null })),
    setValues: async (name, entries) =>
      entries.forEach(({ key, value }) => rows(name).set(key, value)),
    removeValues: async (name, keys) =>
      keys.forEach((key) => rows(name).delete(key)),
    clearStorage: async (name) => rows(name).clear(),
  };
}

function networking({ platform, clock, emit, reach }) {
  async function send(id, { method, url, headers, data }) {
    const reply = await fetch(reach(url), {
      method,
      headers,
      body: data.string,
    });
    const text = await reply.text();
    const { status } = reply;
    emit("didReceiveNetworkResponse", [
      id,
      status,
      Object.fromEntries(reply.headers),
      url,
    ]);
    emit("didReceiveNetworkData", [id, text]);
    emit("didCompleteNetworkResponse", [id, null, false]);
  }
  let lastId = 0;
  return {
    sendRequest:
      platform === "android"
        ? (method, url, id, headers, data) =>
            clock.waitFor(send(id, { method, url, headers, data }))
        : (request, begun) => {
            begun(++lastId);
            clock.waitFor(send(lastId, request));
          },
  };
}

/** React Native's own native modules and those of libraries outside Expo, by name. */
export function turboModules(device) {
  const { platform, clock, faults, vibrations } = device;
  const isOff = (done) => done(false);
  const animations = {
    queueAndExecuteBatchedOperations: undefined,
    startAnimatingNode: (_id, _node, { frames = [] }, ended) =>
      clock.nativeTimeout(() => ended({ finished: true }), frames.length * 16),
  };
  const known = {
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
      ...(platform === "android"
        ? { Version: 35, uiMode: "normal" }
        : { osVersion: "18.5", systemName: "iOS", interfaceIdiom: "phone" }),
    }),
    DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    SourceCode: constants({ scriptURL: "file:///app/main.jsbundle" }),
    I18nManager: constants({ isRTL: false }),
    StatusBarManager: constants({ HEIGHT: 47 }),
    AppState: constants({ initialAppState: "active" }),
    Appearance: { getColorScheme: () => "light" },
    AccessibilityInfo: {
      isReduceMotionEnabled: isOff,
      isTouchExplorationEnabled: isOff,
    },
    AccessibilityManager: {
      getCurrentReduceMotionState: isOff,
      getCurrentVoiceOverState: isOff,
    },
    // Each flag gives nothing, and so has its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy(
      {},
      { has: () => true, get: () => () => {} },
    ),
    NativeMicrotasksCxx: { queueMicrotask },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: clock.globals.requestAnimationFrame,
      cancelIdleCallback: clock.cancel,
    },
    ExceptionsManager: {
      reportException: ({ message, stack }) =>
        faults.push(
          [
            message,
            ...stack
              .slice(0, 5)
              .map(
                ({ file, lineNumber, column }) =>
                  `${file}:${lineNumber}:${column + 1}`,
              ),
          ].join("\n  at "),
        ),
    },
    NativeAnimatedModule: animations,
    NativeAnimatedTurboModule: animations,
    Networking: networking(device),
    Vibration: { vibrateByPattern: (pattern) => vibrations.push(pattern) },
    RNAsyncStorage: asyncStorage(),
    RNCNetInfo: {
      getCurrentState: async () => ({ type: "wifi", isConnected: true }),
    },
  };
  return withStubs(known);
}
