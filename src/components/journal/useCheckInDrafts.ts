import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { shallowEqual } from "react-redux";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import type { CheckInDraft } from "@/src/lib/journal/checkIn";
import type { MoodEntry } from "@/src/lib/schemas/records";
import { setCheckInDraft } from "@/src/store/journal/checkIns";
import { selectCheckInDrafts } from "@/src/store/journal/selectors";

interface CheckInDrafts {
  /** Those that were left unfinished. */
  offered: CheckInDraft[];
  /** Stores the form's own draft, or with null removes it. */
  store(values: Pick<CheckInDraft, "mood" | "tags" | "note"> | null): void;
  /** Makes an offered draft the form's own. What the form held is offered in its place. */
  adopt(draft: CheckInDraft): void;
  discard(draft: CheckInDraft): void;
}

/** The drafts of the check-in that a form has `opened`, or of new ones. */
export function useCheckInDrafts(opened?: MoodEntry): CheckInDrafts {
  const dispatch = useAppDispatch();
  const [own, adopt] = useState<Pick<CheckInDraft, "id" | "createdAt">>(() => ({
    id: randomUUID(),
    createdAt: new Date().toISOString(),
  }));
  const editOf = opened?.id ?? null;
  const offered = useAppSelector(
    (state) =>
      selectCheckInDrafts(state, editOf).filter(({ id }) => id !== own.id),
    shallowEqual,
  );

  return {
    offered,
    store(values) {
      const draft = values && { ...own, ...values, editOf, base: opened };
      dispatch(setCheckInDraft(own.id, draft));
    },
    adopt,
    discard: ({ id }) => dispatch(setCheckInDraft(id, null)),
  };
}
