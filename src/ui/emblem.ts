/** Our mark, in a box of 100: a still centre, and the rings that a pulse sends out from it. */
export const EMBLEM_RINGS = [
  { r: 50, opacity: 0.25 },
  { r: 41, opacity: 0.4 },
  { r: 32, opacity: 1 },
] as const;
