import assert from "node:assert/strict";
import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  symlinkSync,
} from "node:fs";
import { join, resolve } from "node:path";
import { before, describe, test } from "node:test";

import { run, scratchFolder, SERVER } from "./support";

const read = (...path) => readFileSync(join(...path), "utf8");
const LIBRARIES = Object.keys(JSON.parse(read("package.json")).devDependencies);
const matches = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map(([, found]) => found))].sort();

/** The names in one of PRIVACY.md's tables. */
const explained = (heading) =>
  matches(
    read("PRIVACY.md").split(`## ${heading}`)[1].split("\n## ")[0],
    /`(\w+)`/g,
  );

const autolinking = (command, platform) =>
  JSON.parse(
    run(".", "npx", [
      "expo-modules-autolinking",
      command,
      "--json",
      "--platform",
      platform,
    ]),
  );

for (const platform of ["android", "ios"]) {
  test(`autolinking finds every library that has code for ${platform}`, () => {
    const native = LIBRARIES.filter((name) => {
      const folder = join("node_modules", name);
      return platform === "android"
        ? existsSync(join(folder, "android/src"))
        : [folder, join(folder, "ios")]
            .filter(existsSync)
            .flatMap((path) => readdirSync(path))
            .some((file) => file.endsWith(".podspec"));
    });
    const linked = [
      "react-native",
      ...autolinking("resolve", platform).modules.map(
        ({ packageName }) => packageName,
      ),
      ...Object.keys(autolinking("react-native-config", platform).dependencies),
    ];
    assert.ok(native.includes("expo-haptics"));
    assert.deepEqual(
      native.filter((name) => !linked.includes(name)),
      [],
    );
  });
}

test("Android compiles expo-audio from a source that pauses when headphones disconnect", () => {
  const { configuration, modules } = autolinking("resolve", "android");
  const [{ name, sourceDir }] = modules.find(
    ({ packageName }) => packageName === "expo-audio",
  ).projects;
  assert.deepEqual(configuration.buildFromSource, [name]);
  assert.match(
    read(sourceDir, "src/main/java/expo/modules/audio/AudioPlayer.kt"),
    /ExoPlayer\.Builder\(context\)(\s+\.set.*)*\s+\.setHandleAudioBecomingNoisy\(true\)/,
  );
});

test("iOS compiles expo-audio from its patched source", () => {
  const { configuration, modules } = autolinking("resolve", "apple");
  assert.deepEqual(configuration.buildFromSource, ["expo-audio"]);
  const [{ podspecDir }] = modules.find(
    ({ packageName }) => packageName === "expo-audio",
  ).pods;
  assert.match(
    read(podspecDir, "AudioPlayer.swift"),
    /"currentOffsetFromLive": nil,/,
  );
});

describe("prebuild", () => {
  const project = scratchFolder();
  const ios = (pattern) => {
    const folder = join(project, "ios/StressReliefMindfulness");
    return read(
      folder,
      readdirSync(folder).find((name) => pattern.test(name)),
    );
  };
  const manifest = () =>
    read(project, "android/app/src/main/AndroidManifest.xml");

  before(() => {
    for (const path of [
      "package.json",
      "app.config.ts",
      "PRIVACY.md",
      "assets",
      "plugins",
    ])
      cpSync(path, join(project, path), { recursive: true });
    symlinkSync(resolve("node_modules"), join(project, "node_modules"));
    run(project, "npx", ["expo", "prebuild", "--no-install"], SERVER);
    // Each `npm run android` or `npm run ios` applies the plugins again.
    run(
      project,
      "npx",
      ["expo", "prebuild", "--no-install", "--no-clean"],
      SERVER,
    );
  });

  test("package.json is left as it was", () => {
    assert.equal(read(project, "package.json"), read("package.json"));
  });

  test("Android is new enough to decode the tracks", () => {
    assert.match(
      read(project, "android/gradle.properties"),
      /^android\.minSdkVersion=27$/m,
    );
  });

  test("iOS starts from a scene", () => {
    assert.match(
      ios(/^Info\.plist$/),
      /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
    );
    assert.match(ios(/^AppDelegate/), /ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(ios(/^AppDelegate/), /startReactNative/);
  });

  test("both of Health Connect's privacy intents become the privacy link, at a launch and later", () => {
    const activity = read(
      project,
      "android/app/src/main/java/app/stressrelief/mindfulness/MainActivity.kt",
    );
    const declared = matches(
      manifest(),
      /<action android:name="([\w.]*PERMISSION\w*)"/g,
    );
    assert.equal(declared.length, 2);
    assert.deepEqual(matches(activity, /action == "(.*?)"/g), declared);
    assert.match(activity, /Uri\.parse\("[\w.]+:\/\/privacy"\)/);
    assert.deepEqual(
      activity.match(/\w+(?=\(.*\{\s+linkToPrivacy\(intent\))/g),
      ["onNewIntent", "onCreate"],
    );
  });

  test("Android's permissions, the libraries' included, are exactly those that PRIVACY.md explains", () => {
    const libraries = LIBRARIES.map(
      (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
    ).filter((path) => existsSync(path));
    const all = [manifest(), ...libraries.map((path) => read(path))].join("\n");
    const asked = matches(
      all,
      /<uses-permission\s[^>]*?android:name="[\w.]*\.(\w+)"/g,
    );
    const removed = matches(
      all,
      /<uses-permission\s[^>]*?android:name="[\w.]*\.(\w+)"[^>]*tools:node="remove"/g,
    );
    assert.deepEqual(
      asked.filter((name) => !removed.includes(name)),
      explained("Android permissions"),
    );
  });

  test("iOS's usage strings are exactly those that PRIVACY.md explains, and are ours", () => {
    const plist = ios(/^Info\.plist$/);
    assert.deepEqual(
      matches(plist, /<key>(\w+UsageDescription)</g),
      explained("iOS permissions"),
    );
    for (const text of matches(
      plist,
      /<key>NS(?!LocalNetwork)\w+UsageDescription<\/key>\s*<string>([^<]*)/g,
    )) {
      assert.ok(read("app.config.ts").includes(text), text);
    }
  });

  test("backups are off", () => {
    assert.match(manifest(), /android:allowBackup="false"/);
    assert.match(ios(/^AppDelegate/), /isExcludedFromBackup = true/);
  });

  test("the entitlements are Health and the server's passkeys, and not push", () => {
    const entitlements = ios(/\.entitlements$/);
    assert.deepEqual(matches(entitlements, /<key>([^<]+)/g), [
      "com.apple.developer.associated-domains",
      "com.apple.developer.healthkit",
    ]);
    assert.match(entitlements, /webcredentials:calm\.example\.com/);
  });

  test("background audio is on, and no other background mode", () => {
    assert.match(
      ios(/^Info\.plist$/),
      /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
    );
    assert.deepEqual(matches(manifest(), /foregroundServiceType="(\w+)"/g), [
      "mediaPlayback",
    ]);
  });

  test("plain HTTP is refused outside development", () => {
    assert.doesNotMatch(manifest(), /usesCleartextTraffic="true"/);
    assert.match(
      ios(/^Info\.plist$/),
      /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/,
    );
  });
});
