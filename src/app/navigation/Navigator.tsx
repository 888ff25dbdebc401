import { mdiArrowLeft, mdiClose } from "@mdi/js";
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from "@react-navigation/native-stack";
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from "react";
import { useTheme } from "react-native-paper";

import Header from "@/src/components/common/Header";
import IconButton from "@/src/components/common/IconButton";
import { useCovered } from "@/src/hooks/useCovered";
import { APP_NAME } from "@/src/lib/product";
import { placeInAddress, showPlace } from "@/src/services/device/backButton";
import { absorbSecondTap } from "@/src/ui/doubleTap";

import { lazyScreen } from "./lazyScreen";
import { placeOf, stateAt } from "./place";
import type { StackParams } from "./routes";
import Tabs from "./Tabs";
import { SessionScreen } from "../breathing/SessionScreen";

const Stack = createNativeStackNavigator<StackParams>();

const MoodCheckInScreen = lazyScreen("MoodCheckInScreen");
const ReflectionEditorScreen = lazyScreen("ReflectionEditorScreen");
const FeelPatternScreen = lazyScreen("FeelPatternScreen");
const PlayerScreen = lazyScreen("PlayerScreen");
const PaywallScreen = lazyScreen("PaywallScreen");
const SettingsScreen = lazyScreen("SettingsScreen");

/** iOS would show a true modal above the lock screen, so sheets are cards that slide up. */
const SHEET = { animation: "slide_from_bottom" } as const;

/** No link can lead past the lock, and `backButton.web.ts` keeps the browser's history. */
const NO_LINKS = { enabled: false, prefixes: [] };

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

  const navigation = useNavigationContainerRef();
  const covered = useCovered();
  const [initialState] = useState(() => stateAt(placeInAddress()));

  // Over the lock, Back leaves the app, and not the screen behind.
  const tellPlace = useCallback(() => {
    const state = navigation.isReady() && navigation.getRootState();
    if (!state) return;
    const canGoBack = !covered && navigation.canGoBack();
    showPlace(placeOf(state), canGoBack ? navigation.goBack : undefined);
  }, [navigation, covered]);
  useEffect(tellPlace, [tellPlace]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={NO_LINKS}
      initialState={initialState}
      onReady={tellPlace}
      onStateChange={() => {
        absorbSecondTap();
        tellPlace();
      }}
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
          getComponent={() => SessionScreen}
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
