import { once } from "node:events";
import { createServer } from "node:http";

import { API_HEADER } from "@/src/lib/product";

import { createApi } from "../client";

let replies: [number, string?][] = [];
const server = createServer((_request, response) => {
  const [status, wait] = replies.shift() ?? [200];
  response.writeHead(status, {
    "Content-Type": "application/json",
    [API_HEADER]: "1",
    Connection: "close",
    ...(wait && { "Retry-After": wait }),
  });
  response.end(JSON.stringify({ message: `Status ${status}` }));
});

beforeAll(async () => {
  await once(server.listen(0, "127.0.0.1"), "listening");
  process.env.EXPO_PUBLIC_API_URL = `http://localhost:${(server.address() as any).port}`;
});
afterAll(() => once(server.close(), "close"));

const call = () => createApi("token")("POST", "/account/export");

test("a 429 or 503 that asks for a short wait is called again", async () => {
  replies = [
    [503, "0"],
    [429, "0"],
  ];
  expect(await call()).toEqual({ message: "Status 200" });
});

test.each<[string, typeof replies, number | null]>([
  ["asks for a long wait", [[429, "900"]], 900_000],
  ["names no wait", [[503]], null],
  ["stays busy", Array(6).fill([503, "0"]), 0],
])("a server that %s is reported", async (_what, sent, retryAfterMs) => {
  replies = sent;
  await expect(call()).rejects.toMatchObject({ retryAfterMs });
  expect(replies).toEqual([]);
});
