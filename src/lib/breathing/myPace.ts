import { PHASE_FIELDS, type Pattern } from "./pattern";
import type { Ritual } from "../schemas/catalogue";

export const FIRST_PACE: Pattern = {
  inhaleS: 4,
  hold1S: 0,
  exhaleS: 6,
  hold2S: 0,
};

/** The member's own ritual. It is premium, since it can be set to any of the others. */
export const MY_PACE: Omit<Ritual, keyof Pattern | "order"> = {
  id: "my-pace",
  name: "My pace",
  description: "Your own rhythm, to a tenth of a second.",
  premium: true,
};

/** A pattern's four fields, each made from its name. */
export function mapPhases<T>(
  make: (field: keyof Pattern) => T,
): Record<keyof Pattern, T> {
  return Object.fromEntries(
    PHASE_FIELDS.map(([, field]) => [field, make(field)]),
  ) as Record<keyof Pattern, T>;
}
