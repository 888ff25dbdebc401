import type { RecordOf, Reflection } from "../schemas/records";
import type { RecordKind } from "../vocabulary";
import { isLive, sameReflection, voiceOf } from "./content";
import { MERGE, withVoiceOf, type Held } from "./merge";
import { revisionOfEdit, type Author, type Merged } from "./versions";

// Each of a member's devices can bring its version of a record from an account that the server lost.
// It meets the version that the new account has as an unsent edit meets the server's.

interface Account<T> extends Held<T> {
  voiceFiles: ReadonlySet<string>;
  /** The copies that earlier conflicts made. */
  copies: readonly T[];
}

type BroughtRule<T> = (
  brought: T,
  stored: T | undefined,
  author: Author,
  account: Account<T>,
) => Merged<T>[];

function asPulled<K extends RecordKind>(kind: K): BroughtRule<RecordOf[K]> {
  return (brought, stored, author, account) =>
    stored
      ? MERGE[kind](brought, stored, author, account)
      : [{ record: brought, onServer: false }];
}

/** A recording that this device lacks went with the old account. Its length stays, by which `withFoundVoice` knows it. */
function withHeldVoice(
  brought: Reflection,
  stored: RecordOf["reflections"] | undefined,
  voiceFiles: ReadonlySet<string>,
): Reflection {
  const name = brought.voicePath;
  const held =
    name !== null &&
    (voiceFiles.has(name) || (stored && voiceOf(stored) === name));
  return withVoiceOf(stored, held ? brought : { ...brought, voicePath: null });
}

/** `stored` with its recording, if it came from a device that lacked the one that `brought` has. */
function withFoundVoice(
  stored: Reflection,
  brought: Reflection,
): Reflection | null {
  const found =
    stored.voicePath === null &&
    brought.voicePath !== null &&
    stored.voiceDurationS !== null &&
    stored.voiceDurationS === brought.voiceDurationS;
  return found ? { ...stored, voicePath: brought.voicePath } : null;
}

const bringReflection: BroughtRule<RecordOf["reflections"]> = (
  brought,
  stored,
  author,
  account,
) => {
  const merge = asPulled("reflections");
  if (!isLive(brought)) return merge(brought, stored, author, account);

  const mine = withHeldVoice(brought, stored, account.voiceFiles);
  const isCopied = account.copies.some(
    (copy) =>
      isLive(copy) && copy.copyOf === mine.id && sameReflection(copy, mine),
  );
  if (isCopied) return [];

  const mended = stored && isLive(stored) ? withFoundVoice(stored, mine) : null;
  return merge(mine, mended ?? stored, author, account).map((each) =>
    each.record === mended
      ? {
          record: { ...mended, revision: revisionOfEdit(author, mended) },
          onServer: false,
        }
      : each,
  );
};

/** What the account holds once a brought record has met the `stored` one. A result that is `onServer` is the stored one, unchanged. */
export const MERGE_BROUGHT: { [K in RecordKind]: BroughtRule<RecordOf[K]> } = {
  sessions: asPulled("sessions"),
  moods: asPulled("moods"),
  reflections: bringReflection,
};
