import type { LinkingOptions } from "@react-navigation/native";

import type { StackParams } from "./routes";

/** No link opens a screen, so none can lead past the lock. */
export const linking: LinkingOptions<StackParams> | undefined = undefined;
