import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

/**
 * While `guarded`, Back and its like leave the screen only if `mayLeave` agrees.
 * Returns the way to leave regardless, which acts once however often it is called.
 */
export function useLeaveGuard(
  guarded: boolean,
  mayLeave: () => Promise<boolean>,
): () => void {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(false);
  usePreventRemove(guarded && !leaving, () => {
    void mayLeave().then((yes) => yes && setLeaving(true));
  });
  useEffect(() => {
    if (leaving) navigation.goBack();
  }, [leaving, navigation]);
  return () => setLeaving(true);
}
