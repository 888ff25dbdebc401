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
