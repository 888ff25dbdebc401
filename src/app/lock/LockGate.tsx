import { useEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { CONCEALED } from "@/src/components/lock/concealed";
import { Cover } from "@/src/components/lock/Cover";
import { CoveredContext } from "@/src/hooks/useCovered";
import { useAppSelector } from "@/src/hooks/useStore";
import { leaveOnBack } from "@/src/services/device/backButton";
import { hideFromSwitcher } from "@/src/services/lock/appSwitcher";
import { layout } from "@/src/ui/styles/layout";

import { LockScreen } from "./LockScreen";
import { UnconfirmedDeletionScreen } from "../account/UnconfirmedDeletionScreen";
import { lazyScreen } from "../navigation/lazyScreen";

const LockSetupScreen = lazyScreen("LockSetupScreen");

const ignore = (): void => {};

/** Stands between the member and the signed-in app. What it hides stays mounted, so a draft or a session is still there. */
export default function LockGate({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const hasLock = useAppSelector((state) => state.lock.settings !== null);
  const locked = useAppSelector((state) => state.lock.locked);
  const away = useAppSelector((state) => state.lock.away);
  const offerSetup = useAppSelector((state) => state.lock.offerSetup);
  const inDoubt = useAppSelector((state) => state.account.deletionUnconfirmed);
  const covered = locked || inDoubt;

  useEffect(() => (covered ? leaveOnBack() : undefined), [covered]);

  useEffect(() => {
    if (!hasLock) return;
    // Android refuses these calls once its window has gone, and then nothing is left to hide.
    hideFromSwitcher(true).catch(ignore);
    return () => void hideFromSwitcher(false).catch(ignore);
  }, [hasLock]);

  if (offerSetup && !covered) return <LockSetupScreen />;
  return (
    <>
      {/* React Native mustn't flatten this view, or locking would move the native screens to a new parent. */}
      <View
        collapsable={false}
        aria-hidden={covered}
        style={[layout.fill, covered && CONCEALED]}
      >
        <CoveredContext value={covered}>{children}</CoveredContext>
      </View>
      {covered && (
        <Cover>{locked ? <LockScreen /> : <UnconfirmedDeletionScreen />}</Cover>
      )}
      {away && !locked && <Cover testID="away-cover" />}
    </>
  );
}
