import { once } from "node:events";
import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";

/**
 * Stands in front of the server, as the network and its operator do. It can hang, and it can serve
 * the build as a later release: every script has a new name, and the earlier names are gone.
 */
export async function startFront(serverUrl: string) {
  const front = { release: 1, hanging: false, missing: "" };
  const listener = createServer(async (asked, reply) => {
    if (front.hanging) return;
    const { url = "/", method, headers } = asked;
    const scripts = `/js/web/${front.release}-`;
    if (!/^\/($|\?|sw\.js|_expo\/)/.test(url)) {
      const call = request(serverUrl + url, { method, headers }, (answer) =>
        answer.pipe(reply.writeHead(answer.statusCode!, answer.headers)),
      );
      return asked.pipe(call).on("error", () => reply.destroy());
    }
    const gone = front.missing && url.includes(front.missing);
    if (gone || (url.startsWith("/_expo/") && !url.includes(scripts)))
      return reply.writeHead(404).end();
    const file = await fetch(serverUrl + url.replace(scripts, "/js/web/"));
    const text = (await file.text())
      .replaceAll("/js/web/", scripts)
      .replace("<html", `<html data-release="${front.release}"`);
    reply.setHeader("content-type", file.headers.get("content-type")!);
    reply.end(
      url === "/sw.js" ? text.replace(/[\da-f]{64}/, `${front.release}`) : text,
    );
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");
  return Object.assign(front, {
    url: `http://localhost:${(listener.address() as AddressInfo).port}`,
    stop: (): void => listener.close().closeAllConnections(),
  });
}
