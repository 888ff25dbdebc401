import * as z from "zod/mini";

import { asciiDigits } from "../typed";

const BAD_PIN = "A PIN is 4 to 6 digits.";

export const pinSchema = z
  .string(BAD_PIN)
  .check(z.overwrite(asciiDigits), z.regex(/^\d{4,6}$/, BAD_PIN));

/** Whether no more digits are to come. A PIN of unknown length may be as long as any. */
export function isCompletePin(typed: string, length = 6): boolean {
  return (pinSchema.safeParse(typed).data?.length ?? 0) >= length;
}

export const newPinSchema = z
  .object({ pin: pinSchema, again: z.string().check(z.overwrite(asciiDigits)) })
  .check(
    z.refine(({ pin, again }) => pin === again, {
      path: ["again"],
      message: "The two PINs don't match.",
    }),
  );
