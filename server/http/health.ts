import { randomUUID } from "node:crypto";
import * as z from "zod/mini";

import type { Context } from "../context";
import { orLate } from "../deadline";
import { isDiskLow } from "../disk";
import { ApiError } from "../errors";
import { openScratchFile } from "../files";
import type { Api } from "./api";
import { voiceRoot } from "../voice/files";

const DEADLINE_MS = 3000;

/** Writes to the database and to the media folder, since either can be readable and refuse writes. */
async function check({ config, db }: Context): Promise<"ok" | "low_disk"> {
  // SQLite doesn't write a value that is already there.
  const row = { name: "health", value: randomUUID() };
  await db.write((queries) =>
    queries
      .insertInto("secrets")
      .values(row)
      .onConflict((conflict) => conflict.column("name").doUpdateSet(row))
      .execute(),
  );
  const file = await openScratchFile(voiceRoot(config));
  await file.write(row.value).finally(() => file.close());
  return (await isDiskLow(config)) ? "low_disk" : "ok";
}

export function healthRoute(api: Api, context: Context): void {
  // Callers share the check that is under way, so that they don't pile up on a frozen database.
  let checking: ReturnType<typeof check> | undefined;

  api.get(
    "/health",
    {
      schema: {
        summary:
          "Whether the server can write to its database and its media folder",
        response: { 200: z.object({ status: z.enum(["ok", "low_disk"]) }) },
      },
    },
    async () => {
      checking ??= check(context).finally(() => (checking = undefined));
      const status = await orLate(checking, DEADLINE_MS).catch(() => undefined);
      if (status && status !== "late") return { status };
      throw new ApiError(
        503,
        "unavailable",
        "The database or the media folder can't be written to.",
      );
    },
  );
}
