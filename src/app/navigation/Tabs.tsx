import {
  mdiChartLine,
  mdiCogOutline,
  mdiHeadphones,
  mdiHomeOutline,
  mdiNotebookOutline,
  mdiWeatherWindy,
} from "@mdi/js";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactElement } from "react";

import Header from "@/src/components/common/Header";
import IconButton from "@/src/components/common/IconButton";
import TabBar from "@/src/components/shell/TabBar";
import Icon from "@/src/ui/Icon";

import HomeScreen from "../HomeScreen";
import { lazyScreen } from "./lazyScreen";
import type { ScreenProps, TabParams } from "./routes";

const Tab = createBottomTabNavigator<TabParams>();

const TABS: [keyof TabParams, string, ComponentType<object>][] = [
  ["Home", mdiHomeOutline, HomeScreen],
  ["Breathe", mdiWeatherWindy, lazyScreen("BreatheScreen")],
  ["Reflect", mdiNotebookOutline, lazyScreen("ReflectScreen")],
  ["Sounds", mdiHeadphones, lazyScreen("SoundsScreen")],
  ["Insights", mdiChartLine, lazyScreen("InsightsScreen")],
];

export default function Tabs({
  navigation,
}: ScreenProps<"Tabs">): ReactElement {
  const settings = (
    <IconButton
      icon={mdiCogOutline}
      label="Settings"
      onPress={() => navigation.navigate("Settings")}
    />
  );
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        header: ({ route }) => <Header title={route.name} right={settings} />,
      }}
    >
      {TABS.map(([name, icon, component]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ tabBarIcon: (props) => <Icon name={icon} {...props} /> }}
        />
      ))}
    </Tab.Navigator>
  );
}
