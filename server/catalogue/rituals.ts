import { ritualSchema } from "../../src/lib/schemas/catalogue";
import type { Context } from "../context";
import type { Api } from "../http/api";
import { listOf } from "../http/schemas";

export function ritualRoutes(api: Api, { db }: Context): void {
  api.get(
    "/rituals",
    {
      schema: {
        summary: "The breathing rituals",
        response: { 200: listOf(ritualSchema) },
      },
    },
    async () => {
      const rows = await db.queries
        .selectFrom("rituals")
        .select([
          "id",
          "name",
          "description",
          "inhale_s as inhaleS",
          "top_up_s as topUpS",
          "hold1_s as hold1S",
          "exhale_s as exhaleS",
          "hold2_s as hold2S",
          "premium",
          "sort_order as order",
        ])
        .orderBy("sort_order")
        .orderBy("id")
        .execute();
      return {
        records: rows.map((row) => ({
          ...row,
          topUpS: row.topUpS ?? undefined,
          premium: Boolean(row.premium),
        })),
      };
    },
  );
}
