import * as z from "zod/mini";

import { documentSlice } from "./documentSlice";

export const lastSoundSlice = documentSlice(
  "lastSoundId",
  z.nullable(z.string()),
  null,
);
