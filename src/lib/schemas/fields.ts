import * as z from "zod/mini";

import { countCharacters } from "../limits";

export const id = z.guid("An id must be a UUID.").check(z.toLowerCase());
export const userId = z.string("A userId is needed.").check(z.maxLength(64));
export const catalogueId = z.string().check(z.minLength(1), z.maxLength(64));
export const timestamp = z.iso
  .datetime("A time must be in UTC, like 2027-03-01T08:30:00Z.")
  .check(z.maxLength(40));
export const localDate = z.iso.date("A date must be like 2027-03-01.");

export function wholeNumber(min: number, max: number): z.ZodMiniNumber<number> {
  const message = `Use a whole number from ${min} to ${max}.`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

/** How many minutes the member's clock was ahead of UTC when a record was made. */
export const utcOffset = wholeNumber(-16 * 60, 16 * 60);

export function text(limit: number): z.ZodMiniString<string> {
  return z
    .string("Text is needed.")
    .check(
      z.refine(
        (value) =>
          value.length <= limit ||
          (value.length <= 2 * limit && countCharacters(value) <= limit),
        `Use at most ${limit} characters.`,
      ),
    );
}
