/** Files that a library always imports, for features that the app doesn't use. Metro can't tell. */
const UNUSED = {
  "@react-navigation/bottom-tabs": ["BottomTabItem"],
  "@react-navigation/core": ["getStateFromPath"],
  "@react-navigation/elements": [
    "Badge",
    "Button",
    "Header",
    "HeaderBackButton",
    "HeaderBackground",
    "HeaderButton",
    "HeaderTitle",
    "PlatformPressable",
  ],
  "@react-navigation/native": [
    "Link",
    "ServerContainer",
    "createStandardNavigationFactories",
    "createStaticNavigation",
    "useLinkProps",
  ],
  "@react-navigation/routers": ["DrawerRouter"],
  "expo-crypto": ["aes/index"],
  "react-native-paper": [
    "AppbarAction",
    "AppbarBackAction",
    "AppbarContent",
    "AppbarHeader",
    "ListAccordion",
    "ListAccordionGroup",
    "ListIcon",
    "ListImage",
    "ListSection",
    "ListSubheader",
    "TextInputAffix",
    "TextInputFlat",
    "TextInputIcon",
  ],
  "react-native-screens": ["ScreenStackItem"],
  "react-native-svg": [
    "deprecated",
    "xml",
    "extract/transform",
    "transformToRn",
    "SvgTouchableMixin",
  ],
  "react-native-web": [
    "AnimatedFlatList",
    "AnimatedImage",
    "AnimatedSectionList",
    "DecayAnimation",
    "Image/index",
    "SpringAnimation",
  ],
};

module.exports = function isUnusedOnWeb(filePath) {
  const path = filePath.replaceAll("\\", "/").split("/node_modules/").pop();
  return Object.entries(UNUSED).some(
    ([library, files]) =>
      path.startsWith(`${library}/`) &&
      files.some((file) => path.endsWith(`/${file}.js`)),
  );
};
