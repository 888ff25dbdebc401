import * as z from "zod/mini";

import { asciiDigits, plain } from "../typed";

const BAD_EMAIL = "Enter an email address like name@example.com.";
export const emailSchema = z.string(BAD_EMAIL).check(
  z.maxLength(254, BAD_EMAIL),
  z.overwrite((typed: string) => plain(typed).toLowerCase()),
  z.regex(
    /^[^\s\p{Cc}@,;:<>()[\]"\\]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u,
    BAD_EMAIL,
  ),
);

const BAD_CODE = "Enter the 6 digits from the email.";
export const codeSchema = z
  .string(BAD_CODE)
  .check(z.overwrite(asciiDigits), z.regex(/^\d{6}$/, BAD_CODE));
