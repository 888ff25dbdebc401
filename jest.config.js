const ES_MODULES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@kingstinct",
  "@material",
  "immer",
  "react-redux",
  "@reduxjs",
  "color",
];

const project = (platform, testPathIgnorePatterns) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  // Each file in test/__mocks__ stands in for the library of its name.
  roots: ["<rootDir>/src", "<rootDir>/test"],
  testPathIgnorePatterns,
  // Real calls to the server go on while a test holds the clock.
  fakeTimers: { doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] },
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join("|")}))`],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // As in metro.config.js.
    "^@react-native-vector-icons/material-design-icons$":
      "<rootDir>/src/ui/Icon.tsx",
    // Jest can load only its CommonJS build.
    "^mediabunny$":
      "<rootDir>/node_modules/mediabunny/dist/bundles/mediabunny.cjs",
    // Calls go over real HTTP to the stand-in server, and Jest has no XMLHttpRequest.
    "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
  },
});

module.exports = {
  // The pure rules need only one run.
  projects: [project("ios", []), project("android", ["<rootDir>/src/lib/"])],
  // A file's first test also compiles the app.
  testTimeout: 120_000,
};
