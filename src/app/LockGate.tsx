import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { CoveredContext } from "@/src/hooks/useCovered";
import { useAppSelector } from "@/src/hooks/useStore";
import { hideFromSwitcher } from "@/src/services/lock/appSwitcher";
import { layout } from "@/src/ui/styles/layout";

import { lazyScreen } from "./navigation/lazyScreen";

const fetchLockScreen = () => import("./LockScreen");
const LockScreen = lazyScreen(fetchLockScreen);
const LockSetupScreen = lazyScreen(() => import("./LockSetupScreen"));

const ignore = (): void => {};

/** Stands between the member and the signed-in app. What it hides stays mounted, so a draft or a session is still there. */
export default function LockGate({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const hasLock = useAppSelector((state) => state.lock.settings !== null);
  const locked = useAppSelector((state) => state.lock.locked);
  const away = useAppSelector((state) => state.lock.away);
  const offerSetup = useAppSelector((state) => state.lock.offerSetup);

  useEffect(() => {
    if (!hasLock) return;
    // Fetched ahead, since the connection may be gone by the time that it is needed.
    fetchLockScreen().catch(ignore);
    // Android refuses these calls once its window has gone, and then nothing is left to hide.
    hideFromSwitcher(true).catch(ignore);
    return () => void hideFromSwitcher(false).catch(ignore);
  }, [hasLock]);

  if (offerSetup && !locked) return <LockSetupScreen />;
  return (
    <>
      <View aria-hidden={locked} style={locked ? styles.hidden : layout.fill}>
        <CoveredContext value={locked}>{children}</CoveredContext>
      </View>
      {locked && <LockScreen />}
      {away && !locked && (
        <View
          testID="away-cover"
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.background },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
