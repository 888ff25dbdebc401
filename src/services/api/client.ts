import type { AxiosRequestConfig, AxiosResponse } from "axios";

import { API_HEADER } from "@/src/lib/product";

import { wait } from "../wait";
import { serverUrl } from "./serverUrl";

const TIMEOUT_MS = 15_000;
/** A busy server that asks for a wait up to this long is called again, this many times. */
const SHORT_WAIT_MS = 10_000;
const BUSY_RETRIES = 5;

export class ApiError extends Error {
  /** When no reply came from the API, `code` is "unreachable" and `status` is null. The call may still have arrived. */
  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null,
    /** How long a busy server, or one past its rate limit, asks the app to wait. */
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
  }
}

/** Resolves to the reply's body, or rejects with an ApiError whose message can be shown. */
export type Api = <T = void>(
  method: "GET" | "POST" | "PUT" | "DELETE",
  url: string,
  options?: AxiosRequestConfig,
) => Promise<T>;

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whatever else answers, such as a proxy, knows nothing of the member's account or records. */
function isFromApi(reply: AxiosResponse): boolean {
  return API_HEADER in reply.headers;
}

/** The code and message of an error reply. A call that asked for bytes gets them as bytes too. */
function refusalIn({ data, config, headers }: AxiosResponse): {
  code?: string;
  message?: string;
} {
  if (!String(headers["content-type"]).includes("json")) return {};
  return config.responseType === "arraybuffer"
    ? JSON.parse(new TextDecoder().decode(data))
    : (data ?? {});
}

function toApiError(reply: AxiosResponse | undefined): ApiError {
  if (!reply || !isFromApi(reply))
    return new ApiError(
      "unreachable",
      "The server can't be reached. Check your connection and try again.",
      null,
    );
  const { status, headers } = reply;
  const seconds = Number(headers["retry-after"] ?? NaN);
  const { code, message } = refusalIn(reply);
  return new ApiError(
    code ?? "unexpected_reply",
    message ?? `The server answered with error ${status}. Try again soon.`,
    status,
    (status === 429 || status === 503) && seconds >= 0 ? seconds * 1000 : null,
  );
}

/** Resolves to a whole reply of any status, or to nothing if none came. */
function send(request: AxiosRequestConfig): Promise<AxiosResponse | undefined> {
  // axios is loaded at the first call, so that it stays out of start-up.
  return import("axios")
    .then(({ default: axios }) =>
      axios.request({ ...request, validateStatus: null }),
    )
    .catch(() => undefined);
}

/** An API for the holder of `token`, or for signing in when there is none. */
export function createApi(
  token?: string,
  onUnauthorized?: (error: ApiError) => void,
): Api {
  return async (method, url, options) => {
    const request = {
      baseURL: serverUrl(),
      timeout: TIMEOUT_MS,
      ...options,
      method,
      url,
      headers: {
        ...options?.headers,
        Authorization: token && `Bearer ${token}`,
      },
    };
    for (let retries = token ? BUSY_RETRIES : 0; ; retries--) {
      const reply = await send(request);
      if (reply && isFromApi(reply) && reply.status < 300) return reply.data;

      const error = toApiError(reply);
      if (error.status === 401) onUnauthorized?.(error);
      const waitMs = error.retryAfterMs ?? Infinity;
      if (retries === 0 || waitMs > SHORT_WAIT_MS) throw error;
      await wait(waitMs);
    }
  };
}
