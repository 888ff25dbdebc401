import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { countOf } from "@/src/lib/words";
import { unreadableStateReplaced } from "@/src/store/persisted";
import { selectOutboxCounts } from "@/src/store/records/selectors";
import { retryFailedRecords } from "@/src/store/records/thunks";
import {
  recordsPassedOverChanged,
  unreadableRowsChanged,
} from "@/src/store/slices/statusSlice";

import Button from "../common/Button";
import Callout from "../common/Callout";
import Failure from "../common/Failure";

/** Tells of records that didn't sync, and of anything stored that couldn't be read. */
export default function DataBanners(): ReactElement {
  const dispatch = useAppDispatch();
  const failed = useAppSelector((state) => selectOutboxCounts(state).failed);
  const refusal = useAppSelector((state) =>
    selectOutboxCounts(state).unsent > 0 ? state.status.syncRefusal : null,
  );
  const passedOver = useAppSelector((state) => state.status.recordsPassedOver);
  const unreadableRows = useAppSelector((state) => state.status.unreadableRows);
  const unreadableSettings = useAppSelector(
    (state) => state.status.unreadableSettings,
  );
  const retry = useTask();

  return (
    <>
      {(failed > 0 || refusal !== null) && (
        <Failure
          message={
            retry.error ??
            [
              failed > 0 &&
                `${countOf(failed, "entry", "entries")} failed to sync.`,
              refusal,
              "Nothing is lost from this device.",
            ]
              .filter(Boolean)
              .join(" ")
          }
          label="Retry sync"
          onRetry={() => void retry.run(() => dispatch(retryFailedRecords()))}
        />
      )}
      {passedOver && (
        <Callout message="Some entries can't be read by this version of the app. They are safe on the server, and are fetched again after an update.">
          <Button
            mode="text"
            onPress={() => dispatch(recordsPassedOverChanged(false))}
          >
            Dismiss
          </Button>
        </Callout>
      )}
      {unreadableRows && (
        <Callout message="Some entries on this device couldn't be read just now. They have been left as they are.">
          <Button
            mode="text"
            onPress={() => dispatch(unreadableRowsChanged(false))}
          >
            Dismiss
          </Button>
        </Callout>
      )}
      {unreadableSettings && (
        <Callout message="Your settings couldn't be read, and have been left as they are. Restart the app to try again.">
          <Button
            mode="text"
            onPress={() => dispatch(unreadableStateReplaced())}
          >
            Use new settings
          </Button>
        </Callout>
      )}
    </>
  );
}
