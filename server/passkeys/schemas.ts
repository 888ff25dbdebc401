import * as z from "zod/mini";

/** Some platforms pad it. */
const base64url = z.string().check(z.regex(/^[\w-]+={0,2}$/));

export const credentialId = base64url.check(z.maxLength(1366));

function credential<T extends z.core.$ZodShape>(fields: T) {
  return z.object({
    id: credentialId,
    rawId: credentialId,
    type: z.literal("public-key"),
    response: z.object({ clientDataJSON: base64url, ...fields }),
  });
}

export const registrationSchema = credential({ attestationObject: base64url });

export const assertionSchema = credential({
  authenticatorData: base64url,
  signature: base64url,
  userHandle: base64url,
});

export type Registration = z.infer<typeof registrationSchema>;
export type Assertion = z.infer<typeof assertionSchema>;
