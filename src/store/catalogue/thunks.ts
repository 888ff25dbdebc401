import type * as z from "zod/mini";

import { ritualSchema, soundSchema } from "@/src/lib/schemas/catalogue";
import type { Api } from "@/src/services/api/client";
import { whenNotPacing } from "@/src/services/backgroundWork";

import { catalogueFetched } from "../slices/catalogueSlice";
import { serverMissed, serverReached } from "../slices/soundsSlice";
import type { AppThunk } from "../types";

/** Null if it couldn't be fetched, and then the stored catalogue serves. An invalid entry is skipped. */
async function fetchValid<T>(
  api: Api,
  path: string,
  schema: z.ZodMiniType<T>,
  whilePacing = false,
): Promise<T[] | null> {
  try {
    if (!whilePacing) await whenNotPacing();
    const { records } = await api<{ records: unknown[] }>("GET", path);
    if (!whilePacing) await whenNotPacing();
    return records.flatMap((record) => schema.safeParse(record).data ?? []);
  } catch {
    return null;
  }
}

/** It waits for a breathing session to end, unless the session itself needs the list. */
export function refreshSounds({ whilePacing = false } = {}): AppThunk<
  Promise<void>
> {
  return async (dispatch, _getState, { account }) => {
    const sounds = await fetchValid(
      account.api,
      "/sounds",
      soundSchema,
      whilePacing,
    );
    if (sounds) dispatch(catalogueFetched({ sounds }));
    dispatch(sounds ? serverReached() : serverMissed());
  };
}

/** The two lists are fetched apart, because a new server answers for its sounds only once it has made them. */
export function refreshCatalogue(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    const refreshing = dispatch(refreshSounds());
    const rituals = await fetchValid(account.api, "/rituals", ritualSchema);
    if (rituals) dispatch(catalogueFetched({ rituals }));
    await refreshing;
  };
}
