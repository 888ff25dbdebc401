import {
  useEffect,
  useState,
  type ComponentProps,
  type ComponentType,
  type ReactElement,
} from "react";

import { NotLoaded } from "./NotLoaded";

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
    return failed ? (
      <NotLoaded onRetry={() => setFailed(false)} onClose={props.onClose} />
    ) : null;
  };
}
