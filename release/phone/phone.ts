import { createContext, runInContext } from "node:vm";

import { createClock } from "./clock";
import { expoGlobal } from "./expoModules";
import { createScreen } from "./screen";
import { turboModules } from "./turboModules";

/** Runs before the bundle: it takes away what Node has and Hermes lacks, and ties dates to the phone's clock. */
const PRELUDE = `
  delete Array.prototype.toSorted;
  delete Object.getPrototypeOf(Int8Array.prototype).toSorted;
  delete Object.groupBy;
  delete Map.groupBy;
  delete globalThis.Iterator;
  delete globalThis.FinalizationRegistry;
  delete globalThis.WebAssembly;
  {
    const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].keys()));
    for (const helper of Object.getOwnPropertyNames(iterators)) delete iterators[helper];
    const { dispose, asyncDispose, ...symbols } = Object.getOwnPropertyDescriptors(Symbol);
    const RealSymbol = Symbol;
    globalThis.Symbol = Object.defineProperties((name) => RealSymbol(name), symbols);
  }

  Date.now = wallClock;
  globalThis.Date = new Proxy(Date, {
    construct: (RealDate, args, target) =>
      Reflect.construct(RealDate, args.length > 0 ? args : [wallClock()], target),
  });
  globalThis.global = globalThis;
`;

/**
 * Launches a release bundle in a JavaScript context of its own, with stubs where the native code
 * would be. `reach` turns an address that the app calls into one on this machine.
 */
export function launchPhone({ platform, bundle, appConfig, startsAt, reach }) {
  const clock = createClock();
  const screen = createScreen(clock);
  const callable = new Map();
  const emit = (event, details) =>
    callable.get("RCTDeviceEventEmitter")().emit(event, details);
  const device = {
    platform,
    clock,
    emit,
    reach,
    /** Uncaught errors, and whatever was logged as an error. */
    faults: [],
    /** When each of expo-haptics' pulses came. */
    impacts: [],
    /** Each pattern given to Android's vibrator. */
    vibrations: [],
    players: [],
  };

  const context = createContext({
    ...clock.globals,
    wallClock: () => startsAt + Math.floor(clock.now),
    // Hermes has these itself.
    ...{ TextEncoder, atob, btoa },
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, load) => callable.set(name, load),
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({ RNSScreen: {} }),
    nativeLoggingHook: (text, level) => level >= 3 && device.faults.push(text),
    nativeFabricUIManager: screen.uiManager,
    nativeModuleProxy: turboModules(device),
    expo: expoGlobal(device, appConfig),
  });
  runInContext(PRELUDE, context);
  runInContext(bundle, context, {
    filename: `${platform}.js`,
    displayErrors: false,
  });
  if (device.faults.length > 0) throw new Error(device.faults[0]);
  context.RN$AppRegistry.runApplication("main", {
    rootTag: 1,
    initialProps: {},
  });

  const moveTo = (state) => emit("appStateDidChange", { app_state: state });
  return {
    ...device,
    ...screen,
    pass: clock.pass,
    /** JavaScript's timers stop, as they do on Android. */
    lock() {
      if (platform === "ios") moveTo("inactive");
      moveTo("background");
      clock.jsStopped = true;
    },
    unlock() {
      clock.jsStopped = false;
      moveTo("active");
    },
  };
}
