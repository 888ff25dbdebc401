import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { refreshRecords } from "@/src/store/records/thunks";

import Failure from "../common/Failure";

interface Props {
  state: "loading" | "failed";
  /** What isn't all here yet, such as "reflections". */
  what: string;
}

/** Stands for records that this device doesn't have yet, so that they aren't taken for none. */
export default function LoadNotice({ state, what }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const retry = useTask();
  if (state === "loading")
    return (
      <ActivityIndicator
        aria-label={`Loading ${what}`}
        style={styles.spinner}
      />
    );
  return (
    <Failure
      message={`Your ${what} couldn't be loaded yet. The app keeps trying.`}
      busy={retry.busy}
      onRetry={() => void retry.run(() => dispatch(refreshRecords()))}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: 24 } });
