import type { RecordOf } from "../schemas/records";
import type { RecordKind } from "../vocabulary";
import { isLive, sameReflection } from "./content";
import { MERGE, type OnDevice } from "./merge";
import type { Author, Merged } from "./versions";
import { withFoundVoice, withVoiceOf } from "./voice";

// Each of a member's devices can bring its version of a record from an account that the server lost.
// It meets the version that the new account has as an unsent edit meets the server's.

interface Account<T> extends OnDevice<T> {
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

const bringReflection: BroughtRule<RecordOf["reflections"]> = (
  brought,
  stored,
  author,
  account,
) => {
  const merge = asPulled("reflections");
  if (!isLive(brought)) return merge(brought, stored, author, account);

  // A recording that this device lacks went with the old account, unless another device brings it.
  const name = brought.voicePath;
  const missing = name !== null &&
    !account.voiceFiles.has(name) && {
      voicePath: null,
      voiceDurationS: null,
      missingVoicePath: name,
    };
  const mine = withVoiceOf(stored, { ...brought, ...missing });
  const isCopied = account.copies.some(
    (copy) =>
      isLive(copy) &&
      copy.copyOf === mine.id &&
      sameReflection(copy, withFoundVoice(mine, copy)),
  );
  return isCopied ? [] : merge(mine, stored, author, account);
};

/** What the account holds once a brought record has met the `stored` one. A result that is `onServer` is the stored one, unchanged. */
export const MERGE_BROUGHT: { [K in RecordKind]: BroughtRule<RecordOf[K]> } = {
  sessions: asPulled("sessions"),
  moods: asPulled("moods"),
  reflections: bringReflection,
};
