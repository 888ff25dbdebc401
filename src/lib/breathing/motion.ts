/** Half a cosine: a breath starts and ends at rest. */
export function breathEasing(progress: number): number {
  return (1 - Math.cos(Math.PI * progress)) / 2;
}
