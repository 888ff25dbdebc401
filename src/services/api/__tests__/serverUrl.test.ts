import Constants from "expo-constants";

import { serverUrl } from "../serverUrl";

jest.mock("expo-constants", () => ({ expoConfig: {} }));

function inBuild(development, address) {
  Object.assign(globalThis, { __DEV__: development });
  process.env.EXPO_PUBLIC_API_URL = address;
  try {
    return serverUrl();
  } finally {
    Object.assign(globalThis, { __DEV__: true });
  }
}

test("a release build takes its server from the setting", () => {
  expect(inBuild(false, " https://calm.example.com/ ")).toBe(
    "https://calm.example.com",
  );
});

test.each(["", "http://calm.example.com", "calm.example.com"])(
  "a release build refuses %j",
  (address) => {
    expect(() => inBuild(false, address)).toThrow(
      /EXPO_PUBLIC_API_URL set to an https/,
    );
  },
);

test("a development build defaults to the computer that serves its bundle", () => {
  Constants.expoConfig.hostUri = "laptop.example:8081";
  expect(inBuild(true, "")).toBe("http://laptop.example:3000");
});
