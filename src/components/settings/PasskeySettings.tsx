import { mdiKeyOutline, mdiPlus } from "@mdi/js";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { passkeysSupported } from "@/src/services/passkeys";
import {
  addPasskey,
  listPasskeys,
  removePasskey,
  type Passkey,
} from "@/src/store/thunks/passkeys";
import type { AppThunk } from "@/src/store/types";

import Action from "../common/Action";
import Callout from "../common/Callout";
import ErrorText from "../common/ErrorText";
import Prompt from "../common/Prompt";
import Quiet from "../common/Quiet";
import Section from "../common/Section";
import SettingRow from "../common/SettingRow";

const addedOn = ({ createdAt }: Passkey): string =>
  new Date(createdAt).toLocaleString(undefined, {
    dateStyle: "medium",
    timeStyle: "short",
  });

export default function PasskeySettings(): ReactElement {
  const dispatch = useAppDispatch();
  const listing = useTask();
  const changing = useTask();
  const [passkeys, setPasskeys] = useState<Passkey[] | null>(null);
  const [removing, setRemoving] = useState<Passkey | null>(null);

  const list = (): Promise<boolean> =>
    listing.run(async () => setPasskeys(await dispatch(listPasskeys())));
  const listAtFirst = useEffectEvent(list);
  useEffect(() => void listAtFirst(), []);

  function change(thunk: AppThunk<Promise<void>>): void {
    setRemoving(null);
    void changing.run(() => dispatch(thunk).then(list));
  }

  return (
    <Section title="Passkeys">
      {passkeys?.map((passkey) => (
        <SettingRow
          key={passkey.id}
          icon={mdiKeyOutline}
          title="Passkey"
          state={`Added ${addedOn(passkey)}`}
        >
          <Action
            mode="text"
            label={`Remove the passkey added ${addedOn(passkey)}`}
            onPress={() => setRemoving(passkey)}
          >
            Remove
          </Action>
        </SettingRow>
      ))}
      {passkeys?.length === 0 && (
        <Quiet>None yet. A passkey lets you in without an email code.</Quiet>
      )}
      {!passkeys && !listing.error && <Quiet>Looking for passkeys…</Quiet>}
      {listing.error && (
        <Callout message={listing.error}>
          <Action
            mode="text"
            label="Retry listing passkeys"
            onPress={() => void list()}
          >
            Retry
          </Action>
        </Callout>
      )}
      {passkeys && passkeysSupported() && (
        <Action
          icon={mdiPlus}
          busy={changing.busy}
          onPress={() => change(addPasskey())}
        >
          Add a passkey
        </Action>
      )}
      <ErrorText>{changing.error}</ErrorText>
      {removing && (
        <Prompt
          title="Remove this passkey?"
          onDismiss={() => setRemoving(null)}
          actions={
            <>
              <Action mode="text" onPress={() => setRemoving(null)}>
                Cancel
              </Action>
              <Action
                mode="text"
                destructive
                onPress={() => change(removePasskey(removing.id))}
              >
                Remove passkey
              </Action>
            </>
          }
        >
          <Quiet>
            The passkey added {addedOn(removing)} will no longer let you in.
          </Quiet>
        </Prompt>
      )}
    </Section>
  );
}
