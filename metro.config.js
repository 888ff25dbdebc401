const { getConfig } = require("expo/config");
const { getDefaultConfig } = require("expo/metro-config");

const devApi = require("./plugins/devApi");
const slimLibraries = require("./plugins/slimLibraries");
const isUnusedOnWeb = require("./plugins/unusedOnWeb");

const config = getDefaultConfig(__dirname);

const { version, extra } = getConfig(__dirname, { skipPlugins: true }).exp;
process.env.EXPO_PUBLIC_VERSION = version;

// These settings are written into the bundle, and a cached module would keep their last values.
config.cacheVersion += JSON.stringify([
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_BILLING_MODE,
  version,
  extra,
]);

// A module that is imported by name runs at its first use. A default import runs at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

if (process.env.DEV_API_URL)
  config.server.enhanceMiddleware = devApi(process.env.DEV_API_URL);

const sourceFile = (filePath) => ({ type: "sourceFile", filePath });

// Paper looks for an icon font by this name. It gets our paths instead.
const PAPER_ICON_FONT = "@react-native-vector-icons/material-design-icons";
const icons = sourceFile(require.resolve("./src/ui/Icon.tsx"));
// Written now, since Metro lists the files that it can bundle before it resolves any.
const slim = slimLibraries();
const leftOut = sourceFile(require.resolve("./plugins/leftOut"));

config.resolver.resolveRequest = (context, name, platform) => {
  if (name === PAPER_ICON_FONT) return icons;
  // In development, a part that has just come into use must be there without a restart.
  if (platform === "web" && !context.dev && slim.has(name))
    return sourceFile(slim.get(name));
  const found = context.resolveRequest(context, name, platform);
  return platform === "web" && isUnusedOnWeb(found.filePath ?? "")
    ? leftOut
    : found;
};

module.exports = config;
