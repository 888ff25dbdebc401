const { readFileSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");

const { withFinalizedMod } = require("expo/config-plugins");

function removeAppPackages(mod) {
  const file = join(mod.modRequest.projectRoot, "package.json");
  const manifest = JSON.parse(readFileSync(file, "utf8"));
  for (const name of Object.keys(manifest.devDependencies))
    delete manifest.dependencies[name];
  writeFileSync(file, `${JSON.stringify(manifest, null, 2)}\n`);
  return mod;
}

/** Prebuild writes Expo, React and React Native into `dependencies`, where every installed server would get them. */
module.exports = function withServerOnlyDependencies(config) {
  return ["android", "ios"].reduce(
    (result, platform) =>
      withFinalizedMod(result, [platform, removeAppPackages]),
    config,
  );
};
