/** The device's health store. The app only ever writes to it. */
export interface HealthStore {
  name: string;
  /** What to do after a refusal. */
  howToAllow: string;
  isAvailable(): Promise<boolean>;
  isAllowed(): Promise<boolean>;
  /** Shows the system's prompt, where the system still will. */
  askPermission(): Promise<void>;
  /** The store keeps one record for each `id`, however often it is written. */
  write(id: string, start: Date, end: Date): Promise<"written" | "unsupported">;
}
