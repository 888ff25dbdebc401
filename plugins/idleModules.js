/** Parts of libraries that the first bundle holds, and start-up doesn't run. A wrong entry only costs time. */
const IDLE = [
  "@react-navigation/bottom-tabs/.*/BottomTabItem",
  "@react-navigation/core/.*/(StaticNavigation|getStateFromPath|getPathFromState)",
  "@react-navigation/elements/.*/Header/Header(SearchBar)?\\.js",
  "color(-convert)?/",
  "expo-crypto/",
  "immer/dist/cjs/",
  "react-native-svg/.*/(extract/|xml|SvgTouchableMixin)",
  "react-native-web/dist/exports/(Modal|TextInput|Touchable)/",
  "react-native-web/dist/vendor/react-native/(Virtualize|FlatList|FillRate|Viewability|Animated/animations)",
];
const IS_IDLE = new RegExp(
  `(?<!node_modules/.*)node_modules/(${IDLE.join("|")})`,
);

/** A built bundle has no paths in it, so an idle module is known there by its id. */
const FIRST_IDLE_ID = 10_000;

function markIdleModules(createIdOf) {
  return () => {
    const idOf = createIdOf();
    return (path, context) =>
      idOf(path, context) +
      (IS_IDLE.test(path.replaceAll("\\", "/")) ? FIRST_IDLE_ID : 0);
  };
}

module.exports = { FIRST_IDLE_ID, markIdleModules };
