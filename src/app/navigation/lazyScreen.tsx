import {
  useEffect,
  useState,
  type ComponentProps,
  type ComponentType,
  type ReactElement,
} from "react";

import Button from "@/src/components/common/Button";
import Callout from "@/src/components/common/Callout";
import Dialog from "@/src/components/common/Dialog";
import Page from "@/src/components/common/Page";

type Screens = typeof import("../lazyScreens");

let fetched: Screens | null = null;

export async function fetchScreens(): Promise<Screens> {
  return (fetched ??= await import("../lazyScreens"));
}

/** A screen, or a sheet with `onClose`, whose code is fetched apart. Unlike `React.lazy`, one already fetched shows at once, and a failed fetch can be retried. */
export function lazyScreen<Name extends keyof Screens>(
  name: Name,
): ComponentType<ComponentProps<Screens[Name]> & object> {
  return function LazyScreen(props: { onClose?(): void }): ReactElement | null {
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
    const retry = (
      <Callout message="This screen couldn't be loaded. Check your connection.">
        <Button mode="text" onPress={() => setFailed(false)}>
          Retry
        </Button>
      </Callout>
    );
    return props.onClose ? (
      <Dialog sheet title="Not loaded" onDismiss={props.onClose}>
        {retry}
      </Dialog>
    ) : (
      <Page>{retry}</Page>
    );
  };
}
