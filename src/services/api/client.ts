import type { AxiosError, AxiosRequestConfig, AxiosResponse } from "axios";

import { wait } from "../wait";
import { serverUrl } from "./serverUrl";

const TIMEOUT_MS = 15_000;
/** A busy server that asks for a wait up to this long is called again, this many times. */
const SHORT_WAIT_MS = 10_000;
const BUSY_RETRIES = 5;

export class ApiError extends Error {
  /** `status` is null when no reply came. */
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

/** A call that asked for bytes gets its refusal as bytes too. */
function refusalIn({ data, config, headers }: AxiosResponse): {
  code?: string;
  message?: string;
} {
  if (!String(headers["content-type"]).includes("json")) return {};
  return config.responseType === "arraybuffer"
    ? JSON.parse(new TextDecoder().decode(data))
    : (data ?? {});
}

function toApiError({ response }: Pick<AxiosError, "response">): ApiError {
  if (!response)
    return new ApiError(
      "unreachable",
      "The server can't be reached. Check your connection and try again.",
      null,
    );
  const { status, headers } = response;
  const seconds = Number(headers["retry-after"] ?? NaN);
  const { code, message } = refusalIn(response);
  return new ApiError(
    code ?? "unexpected_reply",
    message ?? `The server answered with error ${status}. Try again soon.`,
    status,
    (status === 429 || status === 503) && seconds >= 0 ? seconds * 1000 : null,
  );
}

/** An API for the holder of `token`, or for signing in when there is none. */
export function createApi(
  token?: string,
  onUnauthorized?: (error: ApiError) => void,
): Api {
  return async (method, url, options) => {
    const baseURL = serverUrl();
    const headers = {
      ...options?.headers,
      Authorization: token && `Bearer ${token}`,
      // Without a body there must be no content type, or the server refuses the call.
      ...(options?.data === undefined && { "Content-Type": false }),
    };
    for (let retries = token ? BUSY_RETRIES : 0; ; retries--) {
      try {
        // No screen waits on the network, so start-up does without axios.
        const { default: axios } = await import("axios");
        return (
          await axios.request({
            baseURL,
            timeout: TIMEOUT_MS,
            ...options,
            method,
            url,
            headers,
          })
        ).data;
      } catch (thrown) {
        const error = toApiError(thrown as AxiosError);
        if (error.status === 401) onUnauthorized?.(error);
        const waitMs = error.retryAfterMs ?? Infinity;
        if (retries === 0 || waitMs > SHORT_WAIT_MS) throw error;
        await wait(waitMs);
      }
    }
  };
}
