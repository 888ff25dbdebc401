import { mdiArrowLeft, mdiClose } from "@mdi/js";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from "@react-navigation/native-stack";
import { useMemo, type ReactElement } from "react";
import { useTheme } from "react-native-paper";

import Header from "@/src/components/common/Header";
import IconButton from "@/src/components/common/IconButton";
import { APP_NAME } from "@/src/lib/product";
import { absorbSecondTap } from "@/src/ui/doubleTap";

import SessionScreen from "../breathing/SessionScreen";
import { lazyScreen } from "./lazyScreen";
import { linking } from "./linking";
import type { StackParams } from "./routes";
import Tabs from "./Tabs";

const Stack = createNativeStackNavigator<StackParams>();

const MoodCheckInScreen = lazyScreen("MoodCheckInScreen");
const ReflectionEditorScreen = lazyScreen("ReflectionEditorScreen");
const FeelPatternScreen = lazyScreen("FeelPatternScreen");
const PlayerScreen = lazyScreen("PlayerScreen");
const PaywallScreen = lazyScreen("PaywallScreen");
const SettingsScreen = lazyScreen("SettingsScreen");

/** iOS would show a true modal above the lock screen, so sheets are cards that slide up. */
const SHEET = { animation: "slide_from_bottom" } as const;

function StackHeader({
  navigation,
  options,
}: NativeStackHeaderProps): ReactElement {
  const [icon, label] =
    options.animation === SHEET.animation
      ? [mdiClose, "Close"]
      : [mdiArrowLeft, "Back"];
  return (
    <Header
      title={options.title ?? ""}
      left={
        <IconButton icon={icon} label={label} onPress={navigation.goBack} />
      }
    />
  );
}

export default function Navigator(): ReactElement {
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      onStateChange={absorbSecondTap}
      documentTitle={{ formatter: () => APP_NAME }}
    >
      <Stack.Navigator
        screenOptions={{
          header: (props) => <StackHeader {...props} />,
          // From iOS 26 a swipe goes back from anywhere, even from a slider. Only the edge should.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={{ headerShown: false }}
        />
        <Stack.Screen
          name="Session"
          component={SessionScreen}
          options={{
            headerShown: false,
            animation: "fade",
            // With eyes closed, a hand may brush the edge.
            gestureEnabled: false,
          }}
        />
        <Stack.Screen
          name="ReflectionEditor"
          component={ReflectionEditorScreen}
          options={{ title: "Reflection" }}
        />
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          options={{ title: "Settings" }}
        />
        <Stack.Group screenOptions={SHEET}>
          <Stack.Screen
            name="FeelPattern"
            component={FeelPatternScreen}
            options={{ title: "Feel the pattern" }}
          />
          <Stack.Screen
            name="MoodCheckIn"
            component={MoodCheckInScreen}
            options={{ title: "Check in" }}
          />
          <Stack.Screen
            name="Player"
            component={PlayerScreen}
            options={{ title: "Now playing" }}
          />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ title: "Premium" }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
