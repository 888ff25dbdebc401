import { mdiKeyOutline, mdiPlus } from "@mdi/js";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { passkeysSupported } from "@/src/services/account/passkeys";
import {
  addPasskey,
  listPasskeys,
  removePasskey,
  type Passkey,
} from "@/src/store/account/passkeys";
import type { AppThunk } from "@/src/store/types";

import Button from "../common/Button";
import Confirm from "../common/Confirm";
import ErrorText from "../common/ErrorText";
import Failure from "../common/Failure";
import MutedText from "../common/MutedText";
import Section from "../common/Section";
import SettingRow from "../common/SettingRow";

const inWords = (time: string): string =>
  new Date(time).toLocaleString(undefined, {
    dateStyle: "medium",
    timeStyle: "short",
  });

const addedOn = ({ createdAt }: Passkey): string => inWords(createdAt);

/** Releases before 0.3.0 recorded no use, so a passkey without one may still have been used. */
const lastUse = ({ lastUsedAt }: Passkey): string =>
  lastUsedAt ? `Last used ${inWords(lastUsedAt)}` : "No use recorded yet";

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
          title={`Added ${addedOn(passkey)}`}
          state={lastUse(passkey)}
        >
          <Button
            mode="text"
            label={`Remove the passkey added ${addedOn(passkey)}`}
            onPress={() => setRemoving(passkey)}
          >
            Remove
          </Button>
        </SettingRow>
      ))}
      {passkeys?.length === 0 && (
        <MutedText>
          None yet. A passkey lets you in without an email code.
        </MutedText>
      )}
      {!passkeys && !listing.error && (
        <MutedText>Looking for passkeys…</MutedText>
      )}
      <Failure
        message={listing.error}
        label="Retry listing passkeys"
        onRetry={() => void list()}
      />
      {passkeys && passkeysSupported() && (
        <Button
          icon={mdiPlus}
          busy={changing.busy}
          onPress={() => change(addPasskey())}
        >
          Add a passkey
        </Button>
      )}
      <ErrorText>{changing.error}</ErrorText>
      {removing && (
        <Confirm
          title="Remove this passkey?"
          message={`The passkey added ${addedOn(removing)} will no longer let you in, and other devices that signed in with it are signed out.`}
          action="Remove passkey"
          onConfirm={() => change(removePasskey(removing.id))}
          onCancel={() => setRemoving(null)}
        />
      )}
    </Section>
  );
}
