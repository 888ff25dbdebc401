import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

/**
 * While `guarded`, Back and its like call `onAttempt` in place of leaving the screen.
 * Returns the way to leave regardless, which acts once however often it is called.
 */
export function useLeaveGuard(
  guarded: boolean,
  onAttempt: () => void,
): () => void {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(false);
  usePreventRemove(guarded && !leaving, onAttempt);
  useEffect(() => {
    if (leaving) navigation.goBack();
  }, [leaving, navigation]);
  return () => setLeaving(true);
}
