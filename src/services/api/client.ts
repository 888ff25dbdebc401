import type { AxiosError, AxiosRequestConfig, AxiosResponse } from "axios";

import { serverUrl } from "./serverUrl";

const TIMEOUT_MS = 15_000;

export class ApiError extends Error {
  /** `status` is null when no reply came. */
  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null,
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
  const { status } = response;
  const { code, message } = refusalIn(response);
  return new ApiError(
    code ?? "unexpected_reply",
    message ?? `The server answered with error ${status}. Try again soon.`,
    status,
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
      throw error;
    }
  };
}
