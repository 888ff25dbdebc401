import { useEffect, useState, type ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { countOf } from "@/src/lib/words";
import { countEntries } from "@/src/services/records/strandedAccount";
import {
  bringStrandedEntries,
  eraseStrandedAccount,
} from "@/src/store/records/strandedAccount";

import Button from "../common/Button";
import Callout from "../common/Callout";
import Confirm from "../common/Confirm";

function Offer({ userId }: { userId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const task = useTask();
  const [entries, setEntries] = useState<string | null>(null);
  const [asking, setAsking] = useState(false);

  useEffect(() => {
    countEntries(userId).then(
      (count) => count > 0 && setEntries(countOf(count, "entry", "entries")),
      () => setEntries("entries"),
    );
  }, [userId]);

  function erase(): void {
    setAsking(false);
    void task.run(() => dispatch(eraseStrandedAccount(userId)));
  }

  if (!entries) return null;
  return (
    <Callout
      message={
        task.error ??
        `The server no longer has your earlier account, but this device has ${entries} from it.`
      }
    >
      <Button
        mode="text"
        label="Erase earlier entries"
        disabled={task.busy}
        onPress={() => setAsking(true)}
      >
        Erase
      </Button>
      <Button
        mode="text"
        busy={task.busy}
        onPress={() =>
          void task.run(() => dispatch(bringStrandedEntries(userId)))
        }
      >
        Bring into this account
      </Button>
      {asking && (
        <Confirm
          title={`Erase ${entries}?`}
          message="This device may have the only copy. This cannot be undone."
          action="Erase for good"
          onConfirm={erase}
          onCancel={() => setAsking(false)}
        />
      )}
    </Callout>
  );
}

/** Offers the entries of each earlier account that a restored server no longer has. */
export default function StrandedOffers(): ReactElement[] {
  const stranded = useAppSelector((state) => state.account.stranded);
  return stranded.map((id) => <Offer key={id} userId={id} />);
}
