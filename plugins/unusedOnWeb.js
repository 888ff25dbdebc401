/** Files that a library always imports, for features that the app doesn't use. Metro can't tell. */
const UNUSED = {
  "@react-navigation/core": [
    "getActionFromState",
    "getPathFromState",
    "getStateFromPath",
    "validatePathConfig",
  ],
  "@react-navigation/native": [
    "Link",
    "ServerContainer",
    "createStandardNavigationFactories",
    "createStaticNavigation",
    "useLinkProps",
    "useLinkTo",
    "useRoutePath",
    "useScrollToTop",
  ],
  "@react-navigation/routers": ["DrawerRouter"],
  "css-in-js-utils": ["assignStyle", "cssifyObject", "isUnitlessProperty"],
  "expo-crypto": ["aes/index"],
  "expo-modules-core": [
    "LegacyEventEmitter",
    "sha1",
    "useReleasingSharedObject",
    "useReleasingSharedObjectWithLifecycle",
  ],
  "hoist-non-react-statics": ["hoist-non-react-statics.cjs"],
  "react-native-paper": [
    "ListAccordion",
    "ListAccordionGroup",
    "ListIcon",
    "ListImage",
    "ListSection",
    "ListSubheader",
    "v2/DarkTheme",
    "v2/LightTheme",
    "v2/StyledText",
  ],
  "react-native-svg": [
    "deprecated",
    "xml",
    "extractTransform",
    "fetchData",
    "resolveAssetUri",
    "SvgTouchableMixin",
  ],
  "react-native-web": [
    "AnimatedColor",
    "AnimatedDiffClamp",
    "AnimatedDivision",
    "AnimatedFlatList",
    "AnimatedImage",
    "AnimatedMock",
    "AnimatedModulo",
    "AnimatedMultiplication",
    "AnimatedScrollView",
    "AnimatedSectionList",
    "AnimatedSubtraction",
    "AnimatedTracking",
    "AnimatedValueXY",
    "DecayAnimation",
    "Image/index",
    "SpringAnimation",
  ],
};

module.exports = function isUnusedOnWeb(filePath) {
  const path = filePath
    .replaceAll("\\", "/")
    .split("/node_modules/")
    .pop()
    .replace(/\.[jt]s$/, "");
  return Object.entries(UNUSED).some(
    ([library, files]) =>
      path.startsWith(`${library}/`) &&
      files.some((file) => path.endsWith(`/${file}`)),
  );
};
