import type { AddressInfo } from "node:net";

import { buildApp } from "./app";
import type { Context } from "./context";
import { codeOf, StartupError } from "./errors";
import { keepHouse, repeatHousekeeping } from "./housekeeping";

const DRAIN_MS = 10_000;
const IDLE_CHECK_MS = 50;

export interface RunningServer {
  port: number;
  /** Takes no new connections, and lets the requests that are under way finish. */
  drain(): Promise<void>;
}

function listenFailure(error: unknown, { config }: Context): StartupError {
  const { host, port } = config;
  return new StartupError(
    codeOf(error) === "EADDRINUSE"
      ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
      : `Can't listen on ${host}, port ${port} (${codeOf(error)}). Check HOST and PORT.`,
  );
}

export async function serve(context: Context): Promise<RunningServer> {
  const { host, port } = context.config;
  const app = await buildApp(context);
  await app.ready();
  await keepHouse(context);
  await app.listen({ host, port }).catch((error: unknown) => {
    throw listenFailure(error, context);
  });
  const stopping = new AbortController();
  const housekeeping = repeatHousekeeping(context, stopping.signal);

  return {
    port: (app.server.address() as AddressInfo).port,
    async drain() {
      stopping.abort();
      // `app.close` waits for every connection, so idle ones are closed as they come and the rest at the deadline.
      const timers = [
        setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS),
        setTimeout(() => app.server.closeAllConnections(), DRAIN_MS),
      ];
      await app.close();
      timers.forEach(clearTimeout);
      await housekeeping;
    },
  };
}
