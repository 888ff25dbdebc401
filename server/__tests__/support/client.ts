export interface Reply {
  status: number;
  headers: Headers;
  bytes: Buffer;
  body: any;
}

export type Client = ReturnType<typeof clientOf>;

/** Calls a server over HTTP. Bytes and strings are sent as they are, and anything else as JSON. */
export function clientOf(origin: string, token?: string) {
  async function send(
    method: string,
    path: string,
    data?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const isBytes = data instanceof Uint8Array;
    const response = await fetch(origin + path, {
      method,
      headers: {
        "content-type": isBytes ? "audio/mp4" : "application/json",
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: (isBytes || typeof data === "string"
        ? data
        : JSON.stringify(data)) as BodyInit,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson && bytes.length > 0 ? JSON.parse(String(bytes)) : undefined,
    };
  }

  const get = (path: string, headers?: Record<string, string>) =>
    send("GET", path, undefined, headers);
  const put = (path: string, data?: unknown) => send("PUT", path, data);
  return {
    send,
    get,
    put,
    post: (path: string, data?: unknown) => send("POST", path, data),
    delete: (path: string) => send("DELETE", path),

    /** The status of each record. */
    async save(kind: string, ...records: unknown[]): Promise<string[]> {
      const { body } = await put(`/${kind}`, { records });
      if (!body.results) throw new Error(body.message);
      return body.results.map(({ status }: { status: string }) => status);
    },

    /** Every page after `cursor`. */
    async pull(
      kind: string,
      cursor = "",
    ): Promise<{ records: any[]; cursor: string }> {
      const records = [];
      for (let more = true; more;) {
        const { body } = await get(`/${kind}?cursor=${cursor}`);
        if (!body.records) throw new Error(body.message);
        records.push(...body.records);
        ({ cursor, more } = body);
      }
      return { records, cursor };
    },
  };
}

let addresses = 0;
export const newAddress = (): string => `member-${++addresses}@example.com`;

export async function signInAt(
  origin: string,
  codeFor: (email: string) => string | Promise<string>,
  email = newAddress(),
  timezone?: string,
) {
  const visitor = clientOf(origin);
  await visitor.post("/auth/email-code", { email });
  const code = await codeFor(email);
  const { body } = await visitor.post("/auth/verify", {
    email,
    code,
    timezone,
  });
  if (!body.token) throw new Error(body.message);
  return {
    ...clientOf(origin, body.token),
    token: body.token as string,
    user: body.user,
  };
}

/** The status and the code of an error, to compare in one go. */
export const refusal = ({ status, body }: Reply) => [status, body?.code];
