import { randomUUID } from "node:crypto";

import { standIn, withStandIn } from "@/test/standIn";

import { createApi } from "../client";

withStandIn();

test.each(["json", "arraybuffer"])(
  "a call for %s learns that its account was deleted",
  async (responseType) => {
    const member = await standIn.signIn();
    await standIn.call("DELETE", "/account", member);
    const onUnauthorized = jest.fn();
    const call = createApi(member.token, onUnauthorized)(
      "GET",
      `/reflections/${randomUUID()}/voice`,
      { responseType },
    );
    await expect(call).rejects.toThrow("This account has been deleted.");
    expect(onUnauthorized.mock.calls).toMatchObject([
      [{ code: "account_deleted" }],
    ]);
  },
);

test.each([200, 204, 401, 403, 404, 409, 413, 429, 502])(
  "a proxy's own %i is no reply, for JSON and for bytes",
  async (status) => {
    const { token } = await standIn.signIn();
    const onUnauthorized = jest.fn();
    const api = createApi(token, onUnauthorized);
    const voice = `/reflections/${randomUUID()}/voice`;
    await standIn.fault({ mode: "proxy", status });
    for (const call of [
      () => api("DELETE", "/account"),
      () => api("GET", voice, { responseType: "arraybuffer" }),
      () => api("PUT", voice, { data: new ArrayBuffer(8) }),
    ])
      await expect(call()).rejects.toMatchObject({
        code: "unreachable",
        status: null,
      });
    expect(onUnauthorized).not.toHaveBeenCalled();
  },
);

test("the server's own empty reply and its own 404 are believed", async () => {
  const api = createApi((await standIn.signIn()).token);
  await api("POST", "/auth/sign-out-others");
  await expect(api("DELETE", "/account/passkeys/none")).rejects.toMatchObject({
    code: "not_found",
    status: 404,
  });
});
