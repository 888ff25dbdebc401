import * as z from "zod/mini";

import { entitlementSchema } from "@/src/lib/schemas/account";

import { documentSlice } from "./documentSlice";

export const entitlementSlice = documentSlice(
  "entitlement",
  z.nullable(entitlementSchema),
  null,
);
