import type { ReactElement } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import { endBreathing, resumeBreathing } from "@/src/store/breathing/session";
import type { AppThunk } from "@/src/store/types";

import Button from "../common/Button";
import Dialog from "../common/Dialog";
import MutedText from "../common/MutedText";

export default function EndDialog({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  function answer(action: AppThunk): void {
    onClose();
    dispatch(action);
  }
  return (
    <Dialog
      title="End this session?"
      onDismiss={onClose}
      actions={
        <>
          <Button mode="text" onPress={() => answer(resumeBreathing())}>
            Resume
          </Button>
          <Button mode="text" onPress={() => answer(endBreathing())}>
            End and save
          </Button>
        </>
      }
    >
      <MutedText>It is paused. The time so far will be saved.</MutedText>
    </Dialog>
  );
}
