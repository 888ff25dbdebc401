import type * as z from "zod/mini";

import { ritualSchema, soundSchema } from "@/src/lib/schemas/catalogue";
import { whenNotPacing } from "@/src/services/backgroundWork";

import { catalogueFetched } from "../slices/catalogueSlice";
import type { AppThunk } from "../types";

/** Resolves to whether it was fetched. An invalid entry is skipped, and the stored catalogue serves offline. */
export function refreshCatalogue(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, context) => {
    async function fetchValid<T>(
      path: string,
      schema: z.ZodMiniType<T>,
    ): Promise<T[]> {
      await whenNotPacing();
      const { records } = await context.account.api<{ records: unknown[] }>(
        "GET",
        path,
      );
      await whenNotPacing();
      return records.flatMap((record) => schema.safeParse(record).data ?? []);
    }

    // Apart, because a new server answers for its sounds only once it has made them.
    const outcomes = await Promise.allSettled([
      fetchValid("/rituals", ritualSchema).then((rituals) =>
        dispatch(catalogueFetched({ rituals })),
      ),
      fetchValid("/sounds", soundSchema).then((sounds) =>
        dispatch(catalogueFetched({ sounds })),
      ),
    ]);
    return outcomes.every(({ status }) => status === "fulfilled");
  };
}
