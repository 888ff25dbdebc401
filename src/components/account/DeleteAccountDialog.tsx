import { useState, type ReactElement } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { plain } from "@/src/lib/typed";
import { deleteAccount } from "@/src/store/thunks/dataControls";

import Confirm from "../common/Confirm";
import Field from "../common/Field";

const WORD = "DELETE";

interface Props {
  email: string;
  onDismiss(): void;
}

export default function DeleteAccountDialog({
  email,
  onDismiss,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const task = useTask();
  const [typed, setTyped] = useState("");

  function submit(): void {
    void task.run(async () => {
      if (plain(typed) !== WORD)
        throw new Error(`Type ${WORD} in capitals to go on.`);
      await dispatch(deleteAccount());
    });
  }

  return (
    <Confirm
      title="Delete your account?"
      message={`Every session, check-in, reflection and voice note of ${email} is removed from the server and from this device. This cannot be undone.`}
      action="Delete for good"
      busy={task.busy}
      onConfirm={submit}
      onCancel={onDismiss}
    >
      <Field
        label={`Type ${WORD}`}
        value={typed}
        onChangeText={setTyped}
        error={task.error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </Confirm>
  );
}
