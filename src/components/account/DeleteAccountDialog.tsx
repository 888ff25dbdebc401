import { useState, type ReactElement } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { plain } from "@/src/lib/typed";
import { deleteAccount } from "@/src/store/account/deleteAccount";

import ExportButtons from "./ExportButtons";
import type { Exporter } from "./useExport";
import Confirm from "../common/Confirm";
import Field from "../common/Field";

const WORD = "DELETE";
const EXPORTING = "Wait for the export to finish, or stop it.";

interface Props {
  email: string;
  exporter: Exporter;
  onDismiss(): void;
}

export default function DeleteAccountDialog({
  email,
  exporter,
  onDismiss,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const task = useTask();
  const [typed, setTyped] = useState("");

  const error =
    task.error === EXPORTING && !exporter.running ? null : task.error;

  function submit(): void {
    void task.run(async () => {
      if (plain(typed) !== WORD)
        throw new Error(`Type ${WORD} in capitals to go on.`);
      if (exporter.running) throw new Error(EXPORTING);
      await dispatch(deleteAccount());
    });
  }

  return (
    <Confirm
      title="Delete your account?"
      message={`Every session, check-in, reflection and voice note of ${email} is removed from the server and from this device. This cannot be undone, so you may want a copy first.`}
      action="Delete for good"
      busy={task.busy}
      onConfirm={submit}
      onCancel={onDismiss}
    >
      <ExportButtons exporter={exporter} onlyWhole />
      <Field
        label={`Type ${WORD}`}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          task.clearError();
        }}
        error={error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </Confirm>
  );
}
