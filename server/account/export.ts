import * as z from "zod/mini";

import { listVoiceNotes } from "../../src/lib/records/export";
import { entitlementSchema, userSchema } from "../../src/lib/schemas/account";
import { id, timestamp } from "../../src/lib/schemas/fields";
import { badgeSchema, streakSchema } from "../../src/lib/schemas/progress";
import {
  moodSchema,
  reflectionSchema,
  sessionSchema,
} from "../../src/lib/schemas/records";
import type { Member } from "../db/member";
import { passkeySchema } from "../http/schemas";
import { listPasskeys } from "../passkeys/store";
import { updateBadges } from "../progress/badges";
import { updateStreak } from "../progress/streak";
import { allRecords } from "../records/store";
import { readEntitlement } from "./entitlements";
import { readUser } from "./users";

export const exportSchema = z.object({
  formatVersion: z.literal(1),
  exportedAt: timestamp,
  user: userSchema,
  sessions: z.array(sessionSchema),
  moods: z.array(moodSchema),
  reflections: z.array(reflectionSchema),
  voiceNotes: z.array(
    z.extend(
      z.pick(reflectionSchema, { voicePath: true, voiceDurationS: true }),
      { reflectionId: id },
    ),
  ),
  streak: streakSchema,
  badges: z.array(badgeSchema),
  entitlement: z.nullable(entitlementSchema),
  passkeys: z.array(passkeySchema),
});

export async function exportAccount(
  member: Member,
  now: Date,
): Promise<z.infer<typeof exportSchema>> {
  const progress = await member.write(async (scope) => ({
    streak: await updateStreak(scope),
    badges: await updateBadges(scope, [], now),
  }));

  return member.read(async (scope) => {
    const reflections = (await allRecords(scope, "reflections")).filter(
      (reflection) => reflection.deleted !== true,
    );
    return {
      formatVersion: 1,
      exportedAt: now.toISOString(),
      user: await readUser(scope),
      sessions: await allRecords(scope, "sessions"),
      moods: await allRecords(scope, "moods"),
      reflections,
      voiceNotes: listVoiceNotes(reflections),
      ...progress,
      entitlement: await readEntitlement(scope, now),
      passkeys: await listPasskeys(scope),
    };
  });
}
