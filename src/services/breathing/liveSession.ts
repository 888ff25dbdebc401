import { Pacer, type LivePhase, type Pace } from "@/src/lib/breathing/pacer";
import type { Plan } from "@/src/lib/breathing/plan";
import { impactFor, type HapticStrength } from "@/src/lib/breathing/strength";

import { monotonicClock } from "./clock";
import { playImpact } from "./haptics";
import { tones } from "./tones";

/** Read at each cue, so a change takes effect mid-session. */
export type CueSettings = () => {
  hapticStrength: HapticStrength;
  tones: boolean;
};

/** A pacer on the device's clock, wired to its motor and its speaker. */
export function createCuedPacer(
  plan: Plan,
  settings: CueSettings,
  onPace: (pace: Pace) => void,
): Pacer {
  let sounded: LivePhase | undefined;

  function sound(pace: Pace): void {
    if (pace.status === "running") {
      if (pace.phase !== sounded && settings().tones)
        tones.play(pace.phase.kind);
      sounded = pace.phase;
    } else if (pace.status === "finished" && pace.completed) {
      if (settings().tones && plan.closing.length > 0) tones.play("end");
    } else {
      tones.silence();
    }
  }

  return new Pacer(plan, monotonicClock, {
    pulse: (level) => playImpact(impactFor(level, settings().hapticStrength)),
    paced(pace) {
      sound(pace);
      onPace(pace);
    },
  });
}

export type LiveSession = Pacer;
