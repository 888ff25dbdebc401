import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import { useShortWindow } from "@/src/hooks/useShortWindow";
import { spaceActivates } from "@/src/ui/keyboard";
import { layout } from "@/src/ui/styles/layout";
import { textSize } from "@/src/ui/styles/textSize";

/** In a narrower window, as at 200% zoom, the names would be cut short, so the icons stand alone. */
const WIDTH_FOR_NAMES = 300;
const LARGEST_NAME = 1.25;

/** Paper's `BottomNavigation.Bar` calls its tabs buttons on iOS, and doesn't tell a browser's screen reader which is open. */
export default function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const named = useWindowDimensions().width >= WIDTH_FOR_NAMES;
  const short = useShortWindow();
  return (
    <View
      style={{
        paddingBottom: insets.bottom,
        backgroundColor: colors.elevation.level2,
      }}
    >
      <View role="tablist" style={[layout.column, styles.bar]}>
        {state.routes.map(({ key, name }, index) => {
          const focused = index === state.index;
          const color = focused
            ? colors.onSecondaryContainer
            : colors.onSurfaceVariant;
          const open = (): void => navigation.navigate(name);
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={focused}
              onPress={open}
              {...spaceActivates(open)}
              style={[styles.tab, short && styles.beside]}
            >
              {({ pressed }) => (
                <>
                  <View
                    style={[
                      layout.centred,
                      styles.pill,
                      short && styles.smallPill,
                      {
                        backgroundColor:
                          focused || pressed
                            ? colors.secondaryContainer
                            : "transparent",
                      },
                    ]}
                  >
                    {descriptors[key]?.options.tabBarIcon?.({
                      focused,
                      color,
                      size: 24,
                    })}
                  </View>
                  {named && (
                    <Text
                      variant="labelMedium"
                      maxFontSizeMultiplier={LARGEST_NAME}
                      numberOfLines={1}
                      style={[styles.name, { color }]}
                    >
                      {name}
                    </Text>
                  )}
                </>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", paddingVertical: 8, gap: 2 },
  beside: { flexDirection: "row", justifyContent: "center", gap: 4 },
  pill: { width: 56, maxWidth: "100%", height: 32, borderRadius: 16 },
  smallPill: { width: 40 },
  name: {
    fontSize: textSize(13, LARGEST_NAME),
    lineHeight: textSize(18, LARGEST_NAME),
  },
});
