import { onNewDevice } from "../device";

export const ImpactFeedbackStyle = {
  Soft: "soft",
  Light: "light",
  Medium: "medium",
  Heavy: "heavy",
};

/** Every impact asked of the motor, on the monotonic clock. */
export const impacts: { at: number; style: string }[] = [];

onNewDevice(() => (impacts.length = 0));

export const impactAsync = async (style) =>
  void impacts.push({ at: performance.now(), style });
