import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";

import { ritualSchema, soundSchema } from "@/src/lib/schemas/catalogue";

export const catalogueSchema = z.object({
  rituals: z.array(ritualSchema),
  sounds: z.array(soundSchema),
});

type Catalogue = z.infer<typeof catalogueSchema>;

const initialState: Catalogue = { rituals: [], sounds: [] };

export const catalogueSlice = createSlice({
  name: "catalogue",
  initialState,
  reducers: {
    catalogueFetched: (
      state,
      { payload }: PayloadAction<Partial<Catalogue>>,
    ) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { catalogueFetched } = catalogueSlice.actions;
