/** A refusal that is sent as `{code, message}`. The message is shown to members as it is. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Why the command stops, in one line that the operator can act on. */
export class StartupError extends Error {}

export const unauthorized = (): ApiError =>
  new ApiError(401, "unauthorized", "Sign in to continue.");

export const accountDeleted = (): ApiError =>
  new ApiError(401, "account_deleted", "This account has been deleted.");

export const notFound = (what: string): ApiError =>
  new ApiError(404, "not_found", `There is no such ${what}.`);

export const busy = (): ApiError =>
  new ApiError(503, "busy", "The server is busy. Try again in a moment.", {
    "retry-after": "2",
  });

export const storageFull = (): ApiError =>
  new ApiError(
    507,
    "storage_full",
    "The server is out of storage space, so it can't take anything new for now.",
    { "retry-after": "300" },
  );

/** The code that Node and the database drivers put on their errors. */
export function codeOf(error: unknown): string | undefined {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  return typeof code === "string" ? code : undefined;
}

/** What a log may hold of an error. Its message is left out, since that can quote a journal. */
export function describeForLog(error: unknown): string {
  if (!(error instanceof Error)) return "unknown error";
  const { name, message, stack = "" } = error;
  const start = stack.indexOf(message);
  const frames = (start < 0 ? "" : stack.slice(start + message.length))
    .split("\n")
    .filter((line) => /^\s+at /.test(line));
  return [`${name} ${codeOf(error) ?? ""}`.trim(), ...frames].join("\n");
}
