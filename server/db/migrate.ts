import { Migrator } from "kysely";

import { StartupError } from "../errors";
import type { Queries } from "./database";
import { createAccountTables } from "./migrations/001-accounts";
import { createMemberTables } from "./migrations/002-member-data";
import { createRituals } from "./migrations/003-rituals";
import { createSounds } from "./migrations/004-sounds";
import { addTokenExpiryAndDeletedAccounts } from "./migrations/005-closing-accounts";
import { makeTextErasable } from "./migrations/006-erasable-text";
import { createUsage } from "./migrations/007-usage";
import { renameRemadeTracks } from "./migrations/008-brighter-tracks";
import { addSigh } from "./migrations/009-sigh";
import { trackPasskeyUse } from "./migrations/010-passkey-use";
import type { Engine } from "./migrations/ddl";

/** Append only: a released migration is never edited, and imports no value that the app may change. */
const MIGRATIONS = {
  "001-accounts": createAccountTables,
  "002-member-data": createMemberTables,
  "003-rituals": createRituals,
  "004-sounds": createSounds,
  "005-closing-accounts": addTokenExpiryAndDeletedAccounts,
  "006-erasable-text": makeTextErasable,
  "007-usage": createUsage,
  "008-brighter-tracks": renameRemadeTracks,
  "009-sigh": addSigh,
  "010-passkey-use": trackPasskeyUse,
};

export async function migrate(db: Queries, engine: Engine): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, apply]) => [
      name,
      { up: (queries: Queries) => apply(queries, engine) },
    ]),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();

  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new StartupError(
      "The database was written by a newer version. Upgrade, or restore an older backup.",
    );
  }
  if (error) throw error;
}
