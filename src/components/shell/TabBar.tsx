import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Surface, Text, useTheme } from "react-native-paper";

import { spaceActivates } from "@/src/ui/keyboard";
import { layout } from "@/src/ui/styles/layout";

/** Paper's `BottomNavigation.Bar` calls its tabs buttons on iOS, and doesn't tell a browser's screen reader which is open. */
export default function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Surface mode="flat" elevation={2} style={{ paddingBottom: insets.bottom }}>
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
              style={styles.tab}
            >
              {({ pressed }) => (
                <>
                  <View
                    style={[
                      layout.centred,
                      styles.pill,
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
                  <Text
                    variant="labelMedium"
                    maxFontSizeMultiplier={1.25}
                    numberOfLines={1}
                    style={{ color }}
                  >
                    {name}
                  </Text>
                </>
              )}
            </Pressable>
          );
        })}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", paddingVertical: 10, gap: 4 },
  pill: { width: 56, height: 32, borderRadius: 16 },
});
