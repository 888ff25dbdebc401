import { once } from "node:events";
import { request } from "node:http";

/** A call that the server has begun to handle. The test sends its body, and reads its reply or not. */
export async function openCall({ origin }, { token }, method, path, bytes = 0) {
  const call = request(origin + path, {
    method,
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "application/json",
      "content-length": bytes,
      expect: "100-continue",
    },
  }).on("error", () => {});
  const reply = new Promise((resolve) => call.on("response", resolve));
  await once(call, "continue");
  return Object.assign(call, { reply });
}
