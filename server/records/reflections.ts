import { findRecords, storeChanges } from "./store";
import type { Revision } from "../../src/lib/records/revision";
import { serverRevision } from "../../src/lib/records/versions";
import type { RecordOf, Reflection } from "../../src/lib/schemas/records";
import type { Scope } from "../db/member";
import { ApiError, notFound } from "../errors";
import { discardVoiceFiles, voiceFileOf } from "../voice/discard";

export async function liveReflection(
  scope: Scope,
  id: string,
): Promise<Reflection> {
  const [stored] = await findRecords(scope, "reflections", [id]);
  if (!stored || stored.deleted) throw notFound("reflection");
  return stored;
}

/** Stores an edit made by the server itself, in place of `stored`. */
export async function editReflection(
  scope: Scope,
  stored: Reflection,
  edit: (revision: Revision) => RecordOf["reflections"],
): Promise<void> {
  const revision = serverRevision(stored.revision);
  if (!revision) {
    throw new ApiError(
      409,
      "conflict",
      "This reflection has had too many editors. Change it from a device that has edited it before.",
    );
  }
  await storeChanges(scope, "reflections", [edit(revision)]);
  const file = voiceFileOf(stored);
  await discardVoiceFiles(scope, file ? [file] : []);
}

export async function deleteReflection(
  scope: Scope,
  id: string,
): Promise<void> {
  const [stored] = await findRecords(scope, "reflections", [id]);
  if (!stored) throw notFound("reflection");
  if (stored.deleted) return;
  await editReflection(scope, stored, (revision) => ({
    id,
    userId: scope.userId,
    revision,
    deleted: true,
  }));
}
