// In a browser, React Navigation's navigators only show one screen and hide the rest. These do that
// on the same routers, without the code for native headers and transitions, which slows the start.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from "@react-navigation/native";
import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Only a phone's keyboard needs this height. */
export const HeaderHeightContext = createContext(0);
/** It is 0 in a tab, since the bar covers none of the screen. */
export const BottomTabBarHeightContext = createContext<number | undefined>(
  undefined,
);

interface Descriptor {
  options: { headerShown?: boolean; header?(props: Descriptor): ReactNode };
  render(): ReactNode;
}

/** Drawn at its first visit, and kept from then on. */
function Scene({
  descriptor,
  focused,
}: {
  descriptor: Descriptor;
  focused: boolean;
}): ReactElement | null {
  const [visited, setVisited] = useState(focused);
  if (focused && !visited) setVisited(true);
  if (!visited) return null;
  const { header, headerShown = true } = descriptor.options;
  return (
    <View style={focused ? StyleSheet.absoluteFill : styles.hidden}>
      {headerShown && header?.(descriptor)}
      <View style={styles.rest}>{descriptor.render()}</View>
    </View>
  );
}

function Scenes({
  state,
  descriptors,
}: {
  state: { index: number; routes: { key: string }[] };
  descriptors: Record<string, Descriptor>;
}): ReactElement {
  return (
    <View style={styles.rest}>
      {state.routes.map(({ key }, index) => (
        <Scene
          key={key}
          descriptor={descriptors[key]!}
          focused={index === state.index}
        />
      ))}
    </View>
  );
}

function Stack(props: { children: ReactNode }): ReactElement {
  const { render, ...stack } = useNavigationBuilder(StackRouter, props);
  return render(<Scenes {...stack} />);
}

function Tabs({
  tabBar,
  ...props
}: {
  tabBar(props: object): ReactNode;
  children: ReactNode;
}): ReactElement {
  const { render, ...tabs } = useNavigationBuilder(TabRouter, props);
  const insets = useSafeAreaInsets();
  return render(
    <BottomTabBarHeightContext value={0}>
      <Scenes {...tabs} />
      {tabBar({ ...tabs, insets })}
    </BottomTabBarHeightContext>,
  );
}

export const createNativeStackNavigator = createNavigatorFactory(Stack);
export const createBottomTabNavigator = createNavigatorFactory(Tabs);

const styles = StyleSheet.create({
  // Not `flex: 1`, whose percentage basis slows Safari's layout when it is nested.
  rest: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  hidden: { display: "none" },
});
