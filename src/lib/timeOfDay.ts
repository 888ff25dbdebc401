/** "08:30". */
export function timeOfDay(hour: number, minute: number): string {
  return [hour % 24, minute]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

export function partsOfTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}
