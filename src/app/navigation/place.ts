import type { InitialState, NavigationState } from "@react-navigation/native";

import type { TabParams } from "./routes";

const OTHER_TABS: string[] = [
  "Breathe",
  "Reflect",
  "Sounds",
  "Insights",
] satisfies (keyof TabParams)[];

/** Where a reload returns to: the tab, and Settings if it is open. Other screens hold private or passing things. */
export function placeOf({ routes }: NavigationState): string[] {
  const tabs = routes[0]?.state;
  const tab = tabs?.routes[tabs.index ?? 0];
  return [tab, ...routes]
    .map((route) => route?.name ?? "")
    .filter((name) => [...OTHER_TABS, "Settings"].includes(name));
}

/** The navigators' state for a place, whatever has been typed into it. */
export function stateAt(place: string[]): InitialState {
  const tab = place.find((name) => OTHER_TABS.includes(name)) ?? "Home";
  return {
    routes: [
      { name: "Tabs", state: { routes: [{ name: tab }] } },
      ...(place.includes("Settings") ? [{ name: "Settings" }] : []),
    ],
  };
}
