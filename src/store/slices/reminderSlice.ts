import * as z from "zod/mini";

import { reminderTimeSchema } from "@/src/lib/schemas/account";

import { documentSlice } from "./documentSlice";

/** The time set on this device, and whether the server has yet to hear of it. */
export const reminderSlice = documentSlice(
  "reminder",
  z.nullable(
    z.object({ time: z.nullable(reminderTimeSchema), unsent: z.boolean() }),
  ),
  null,
);
