import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { Provider } from "react-redux";

import ErrorBoundary from "@/src/components/shell/ErrorBoundary";
import PrivacyOnRequest from "@/src/components/shell/PrivacyOnRequest";
import WindowColour from "@/src/components/shell/WindowColour";
import { useChosenTheme } from "@/src/hooks/useChosenTheme";
import { useAppSelector } from "@/src/hooks/useStore";
import { whenNotPacing } from "@/src/services/backgroundWork";
import { showPlace } from "@/src/services/device/backButton";
import { cacheAppForOffline } from "@/src/services/device/offlineApp";
import type { AppStore } from "@/src/store/store";
import { doubleTapHandlers } from "@/src/ui/doubleTap";
import Icon from "@/src/ui/Icon";
import { hideSplash, useFontsReady } from "@/src/ui/launch";
import { layout } from "@/src/ui/styles/layout";

import { WelcomeScreen } from "./account/WelcomeScreen";
import LockGate from "./lock/LockGate";
import { fetchScreens } from "./navigation/lazyScreen";
import Navigator from "./navigation/Navigator";

const PAPER_SETTINGS = { icon: Icon };
const PREFETCH_AFTER_MS = 400;

/** Fetches the rest of the app, so that each screen opens at once and offline. It waits while a session runs. */
async function prefetch(): Promise<void> {
  await whenNotPacing();
  await fetchScreens().catch(() => undefined);
  await whenNotPacing();
  if (!__DEV__) await cacheAppForOffline();
}

function Shell(): ReactElement | null {
  const theme = useChosenTheme();
  const opening = useAppSelector((state) => state.account.status === "opening");
  const userId = useAppSelector((state) => state.account.user?.id);
  const ready = useFontsReady() && !opening;

  useEffect(() => {
    if (!ready) return;
    hideSplash();
    const timer = setTimeout(() => void prefetch(), PREFETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [ready]);

  // Signing out empties the address bar, so that the next sign-in begins at Home.
  useEffect(() => {
    if (ready && !userId) showPlace([]);
  }, [ready, userId]);

  if (!ready) return null;
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <WindowColour />
      <View
        role="main"
        {...doubleTapHandlers}
        style={[layout.fill, { backgroundColor: theme.colors.background }]}
      >
        <ErrorBoundary>
          {userId ? (
            <LockGate key={userId}>
              <Navigator />
            </LockGate>
          ) : (
            <WelcomeScreen />
          )}
          <PrivacyOnRequest />
        </ErrorBoundary>
      </View>
    </PaperProvider>
  );
}

export function App({ store }: { store: AppStore }): ReactElement {
  return (
    <Provider store={store}>
      <Shell />
    </Provider>
  );
}
