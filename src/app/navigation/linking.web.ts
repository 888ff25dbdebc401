import {
  findFocusedRoute,
  type LinkingOptions,
} from "@react-navigation/native";

import type { StackParams } from "./routes";

/** Gives each screen a history entry, so the browser's Back works. An address holds nothing private and opens nothing. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState(state) {
    const name = findFocusedRoute(state)?.name ?? "Home";
    return ["Tabs", "Home"].includes(name) ? "/" : `/?${name}`;
  },
};
