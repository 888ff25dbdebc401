import { useState, type ReactElement } from "react";

import { HAPTIC_SETTINGS } from "@/src/constants/breathing";

import Button from "../common/Button";
import Dialog from "../common/Dialog";
import MutedText from "../common/MutedText";
import TonesSetting from "./TonesSetting";

export default function CantFeelIt(): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button mode="text" onPress={() => setOpen(true)}>
        {"Can't feel it?"}
      </Button>
      {open && (
        <Dialog
          title="If you feel no pulses"
          onDismiss={close}
          actions={
            <Button mode="text" onPress={close}>
              Done
            </Button>
          }
        >
          <TonesSetting />
          {HAPTIC_SETTINGS.map((advice) => (
            <MutedText key={advice}>{advice}</MutedText>
          ))}
        </Dialog>
      )}
    </>
  );
}
