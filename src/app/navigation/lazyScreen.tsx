import {
  lazy,
  Suspense,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from "react";

import Button from "@/src/components/common/Button";
import Callout from "@/src/components/common/Callout";
import Page from "@/src/components/common/Page";

type Screens = typeof import("../lazyScreens");

let fetched: Screens | null = null;

export async function fetchScreens(): Promise<Screens> {
  return (fetched ??= await import("../lazyScreens"));
}

/** A screen whose code is fetched apart. Unlike `React.lazy`, one already fetched shows at once, and a failed fetch can be retried. */
export function lazyScreen(
  name: keyof Screens | (() => Promise<{ default: ComponentType }>),
): ComponentType<object> {
  if (typeof name === "function") {
    const Screen = lazy(name);
    return function OwnBundle(): ReactElement {
      return (
        <Suspense>
          <Screen />
        </Suspense>
      );
    };
  }
  return function LazyScreen(props: object): ReactElement | null {
    const [screens, setScreens] = useState(fetched);
    const [failed, setFailed] = useState(false);

    useEffect(() => {
      if (!screens && !failed)
        fetchScreens().then(setScreens, () => setFailed(true));
    }, [screens, failed]);

    if (screens) {
      const Screen = screens[name] as ComponentType<object>;
      return <Screen {...props} />;
    }
    if (!failed) return null;
    return (
      <Page>
        <Callout message="This screen couldn't be loaded. Check your connection.">
          <Button mode="text" onPress={() => setFailed(false)}>
            Retry
          </Button>
        </Callout>
      </Page>
    );
  };
}
