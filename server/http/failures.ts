import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { ApiError, codeOf, describeForLog, storageFull } from "../errors";
import { describeIssues } from "./schemas";

/** From the file system, SQLite and PostgreSQL. */
const DISK_FULL_CODES = ["ENOSPC", "EDQUOT", "SQLITE_FULL", "53100"];

function faultOf(error: FastifyError): ApiError {
  return DISK_FULL_CODES.includes(codeOf(error) ?? "")
    ? storageFull()
    : new ApiError(
        500,
        "server_error",
        "Something went wrong on the server. Try again in a moment.",
      );
}

function refusalOf(
  error: FastifyError,
  request: FastifyRequest,
): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const issues = error.validation.map(({ instancePath, message }) => ({
      path: instancePath.split("/").slice(1),
      message,
    }));
    return new ApiError(400, "invalid", describeIssues(issues));
  }

  const senderHungUp = error === request.raw.errored;
  const status = senderHungUp ? 400 : (error.statusCode ?? 500);
  switch (status) {
    case 413:
      return new ApiError(
        status,
        "too_large",
        `This is too large. Send at most ${request.routeOptions.bodyLimit} bytes.`,
      );
    case 415:
      return new ApiError(
        status,
        "unsupported_type",
        "Send JSON, with the content type application/json.",
      );
    case 416:
      return new ApiError(
        status,
        "bad_range",
        "That range lies outside the file.",
        (error as { headers?: Record<string, string> }).headers,
      );
    default:
      return status < 500
        ? new ApiError(
            status,
            "bad_request",
            "The request could not be read. Check its address and its JSON.",
          )
        : undefined;
  }
}

/** Turns whatever went wrong into `{code, message}`, and reports what was the server's own fault. */
export function failureHandler(
  report: (line: string) => void,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const refusal = refusalOf(error, request);
    if (!refusal) {
      const route = `${request.method} ${request.routeOptions.url}`;
      report(`${route} failed: ${describeForLog(error)}`);
    }
    const { status, headers, code, message } = refusal ?? faultOf(error);
    if (status === 401) reply.header("www-authenticate", "Bearer");
    void reply
      .code(status)
      .headers({ ...headers, "cache-control": "no-store" })
      .type("application/json; charset=utf-8")
      .send({ code, message });
  };
}
