import type { Readable } from "node:stream";
import { StringDecoder } from "node:string_decoder";

import { ApiError } from "../errors";
import type { Api } from "./api";

/** Twice what a batch at every limit has. Megabytes of `{},` would take gigabytes once parsed. */
const MAX_VALUES = 200_000;

const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');

/** Gives the number of list items and fields that the chunks so far have begun. */
function createValueCounter(): (chunk: Buffer) => number {
  let values = 0;
  let inString = false;
  let escaped = false;
  return (chunk) => {
    for (let at = 0; at < chunk.length; at++) {
      const byte = chunk[at];
      if (escaped) escaped = false;
      else if (byte === QUOTE) inString = !inString;
      else if (inString) escaped = byte === BACKSLASH;
      else if (byte === COMMA || byte === BRACKET || byte === BRACE) values++;
    }
    return values;
  };
}

async function textOf(body: Readable): Promise<string> {
  const countValues = createValueCounter();
  const decoder = new StringDecoder();
  let text = "";
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    if (countValues(chunk) > MAX_VALUES) {
      throw new ApiError(
        413,
        "too_large",
        `This is too large. Send at most ${MAX_VALUES} JSON values.`,
      );
    }
    text += decoder.write(chunk);
  }
  return text + decoder.end();
}

/**
 * Decodes JSON bodies piece by piece, so that others are served meanwhile. It relies on
 * `spoolLargeBodies` to limit their bytes.
 */
export function acceptLargeJson(api: Api): void {
  const parse = api.getDefaultJsonParser("error", "error");
  api.addContentTypeParser("application/json", (request, body, done) => {
    textOf(body).then((text) => parse(request, text, done), done);
  });
}
