import * as z from "zod/mini";

import { documentSlice } from "./documentSlice";

const healthSyncSchema = z.object({
  on: z.boolean(),
  /** The sessions begun here while it was on, and not yet written. */
  due: z.array(z.string()),
  /** Why it turned itself off, until the member has read that. */
  stopped: z.nullable(z.enum(["revoked", "unsupported"])),
});

export type HealthSync = z.infer<typeof healthSyncSchema>;

export const HEALTH_OFF: HealthSync = { on: false, due: [], stopped: null };

export const healthSlice = documentSlice(
  "health",
  healthSyncSchema,
  HEALTH_OFF,
);
