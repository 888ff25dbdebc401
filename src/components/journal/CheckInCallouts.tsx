import type { ReactElement } from "react";

import { isolated } from "@/src/lib/direction";
import { checkInInWords, type CheckInDraft } from "@/src/lib/journal/checkIn";

import Button from "../common/Button";
import Callout from "../common/Callout";

interface DraftOfferProps {
  draft: CheckInDraft;
  onDiscard(): void;
  onContinue(): void;
}

export function DraftOffer({
  draft,
  onDiscard,
  onContinue,
}: DraftOfferProps): ReactElement {
  return (
    <Callout
      message={`You left a check-in unfinished: ${checkInInWords(draft)}`}
    >
      <Button mode="text" onPress={onDiscard}>
        Discard it
      </Button>
      <Button mode="text" onPress={onContinue}>
        Continue it
      </Button>
    </Callout>
  );
}

/** A note that another device wrote for the same check-in. */
export function OtherNote({
  note,
  onRemove,
}: {
  note: string;
  onRemove(): void;
}): ReactElement {
  return (
    <Callout message={`Also written on another device: ${isolated(note)}`}>
      <Button mode="text" label="Remove this note" onPress={onRemove}>
        Remove
      </Button>
    </Callout>
  );
}
