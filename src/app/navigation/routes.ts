import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = {
  Home: undefined;
  Breathe: undefined;
  Reflect: undefined;
  Sounds: undefined;
  Insights: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Session: undefined;
  FeelPattern: undefined;
  /** With an id, it edits that check-in. */
  MoodCheckIn: { mood?: number; id?: string } | undefined;
  ReflectionEditor: { id?: string } | undefined;
  Player: undefined;
  /** What was tapped, to go on to after a purchase. With `start`, the ritual then starts. */
  Paywall: { ritualId?: string; start?: boolean; soundId?: string } | undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // This is how React Navigation lets `useNavigation` know the routes.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
