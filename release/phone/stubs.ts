const ABSENT = [
  // A release build has none of these.
  /^(ExpoGo|ExpoUpdates|ExpoDev|EXDev|NativeModulesProxy|NativeUnimoduleProxy)/,
  // React Native does without these.
  /^(NativePerformance|BlobModule)/,
];

const EVERY_MODULE = {
  getConstants: () => ({}),
  addListener: () => ({ remove() {} }),
};

const stub = (known = {}) =>
  new Proxy(known, {
    get(_known, name) {
      if (name in known) return known[name];
      if (typeof name === "symbol" || /^(then$|_)/.test(name)) return undefined;
      if (/^[A-Z][a-z]/.test(name)) return class {};
      return EVERY_MODULE[name] ?? (async () => {});
    },
  });

/** Native modules by name. A module, method or class that `known` lacks is there too, and does nothing. */
export const withStubs = (known) =>
  new Proxy(known, {
    get: (_known, name) =>
      typeof name === "symbol" || ABSENT.some((names) => names.test(name))
        ? undefined
        : stub(known[name]),
  });
