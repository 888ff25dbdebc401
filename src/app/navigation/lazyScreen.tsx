import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from "react";

import Button from "@/src/components/common/Button";
import Callout from "@/src/components/common/Callout";
import Page from "@/src/components/common/Page";
import { whenNotPacing } from "@/src/services/backgroundWork";
import { keepAppForOffline } from "@/src/services/offlineApp";

const loaders: (() => Promise<unknown>)[] = [];

/** A screen whose code is fetched apart. Unlike `React.lazy`, one already fetched shows at once, and a failed fetch can be retried. */
export function lazyScreen<P extends object>(
  fetchCode: () => Promise<{ default: ComponentType<P> }>,
): ComponentType<P> {
  let fetched: { default: ComponentType<P> } | null = null;
  const load = async (): Promise<typeof fetched> =>
    (fetched ??= await fetchCode());
  loaders.push(load);

  return function LazyScreen(props: P): ReactElement | null {
    const [code, setCode] = useState(fetched);
    const [failed, setFailed] = useState(false);

    useEffect(() => {
      if (!code && !failed) load().then(setCode, () => setFailed(true));
    }, [code, failed]);

    if (code) return <code.default {...props} />;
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

/** Fetches every screen, so that each opens at once and offline. It waits while a session runs. */
export async function prefetchScreens(): Promise<void> {
  for (const load of loaders) {
    await whenNotPacing();
    await load().catch(() => undefined);
  }
  await whenNotPacing();
  await keepAppForOffline();
}
