import type { HealthStore } from "./types";

/** Only iOS and Android have one. */
export const healthStore: HealthStore | null = null;
