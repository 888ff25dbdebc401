import { useState, type ReactElement } from "react";

import { HAPTIC_SETTINGS } from "@/src/constants/breathing";

import Action from "../common/Action";
import Prompt from "../common/Prompt";
import Quiet from "../common/Quiet";
import TonesSetting from "./TonesSetting";

export default function CantFeelIt(): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Action mode="text" onPress={() => setOpen(true)}>
        {"Can't feel it?"}
      </Action>
      {open && (
        <Prompt
          title="If you feel no pulses"
          onDismiss={close}
          actions={
            <Action mode="text" onPress={close}>
              Done
            </Action>
          }
        >
          <TonesSetting />
          {HAPTIC_SETTINGS.map((advice) => (
            <Quiet key={advice}>{advice}</Quiet>
          ))}
        </Prompt>
      )}
    </>
  );
}
