import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { refreshRecords } from "@/src/store/records/thunks";
import { notify } from "@/src/store/slices/statusSlice";

/** Fetches what other devices wrote: quietly when the screen opens, and with an answer when it is pulled. */
export function useRefresh(): { refreshing: boolean; onRefresh(): void } {
  const dispatch = useAppDispatch();
  const { busy, run } = useTask();
  useFocusEffect(
    useCallback(() => void dispatch(refreshRecords()), [dispatch]),
  );

  async function refresh(): Promise<void> {
    if (!(await dispatch(refreshRecords())))
      dispatch(notify("Couldn't refresh. Check your connection."));
  }
  return { refreshing: busy, onRefresh: () => void run(refresh) };
}
