import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { Provider } from "react-redux";

import ErrorBoundary from "@/src/components/shell/ErrorBoundary";
import Notices from "@/src/components/shell/Notices";
import { useChosenTheme } from "@/src/hooks/useChosenTheme";
import { useAppSelector } from "@/src/hooks/useStore";
import { revealApp, useFontsReady } from "@/src/ui/launch";
import type { AppStore } from "@/src/store/store";
import { doubleTapHandlers } from "@/src/ui/doubleTap";
import Icon from "@/src/ui/Icon";
import { layout } from "@/src/ui/styles/layout";

import LockGate from "./LockGate";
import { lazyScreen } from "./navigation/lazyScreen";
import Navigator from "./navigation/Navigator";

const WelcomeScreen = lazyScreen(() => import("./WelcomeScreen"));
const PAPER_SETTINGS = { icon: Icon };
// Named here, the navigation libraries load while storage is being read, and not after.
const NAVIGATOR = <Navigator />;

function Shell(): ReactElement | null {
  const theme = useChosenTheme();
  const opening = useAppSelector((state) => state.account.status === "opening");
  const userId = useAppSelector((state) => state.account.user?.id);
  const ready = useFontsReady() && !opening;

  useEffect(() => {
    if (ready) revealApp(theme.colors.background, theme.dark);
  }, [ready, theme]);

  if (!ready) return null;
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      <View
        role="main"
        {...doubleTapHandlers}
        style={[layout.fill, { backgroundColor: theme.colors.background }]}
      >
        <ErrorBoundary>
          {userId ? (
            <LockGate key={userId}>
              {NAVIGATOR}
              <Notices />
            </LockGate>
          ) : (
            <>
              <WelcomeScreen />
              <Notices />
            </>
          )}
        </ErrorBoundary>
      </View>
    </PaperProvider>
  );
}

export default function App({ store }: { store: AppStore }): ReactElement {
  return (
    <Provider store={store}>
      <Shell />
    </Provider>
  );
}
