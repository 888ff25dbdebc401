import { PHASE_LABELS } from "../../src/constants/breathing";
import { DEFAULT_RITUAL } from "../../src/lib/breathing/defaultRitual";
import { breathOf } from "../../src/lib/breathing/pattern";
import { planSample } from "../../src/lib/breathing/plan";
import { allPulses } from "../../src/lib/breathing/pulses";
import { impactFor, type Impact } from "../../src/lib/breathing/strength";

const HEIGHTS: Partial<Record<Impact, number>> = {
  light: 24,
  medium: 48,
  heavy: 72,
};
const [WIDTH, LEFT, BASE] = [900, 64, 112];

/** The default ritual's last cycle and its closing pattern, drawn from the planner. */
export function generateCycleChart(): string {
  const plan = planSample(breathOf(DEFAULT_RITUAL), true);
  const x = (ms: number): string =>
    (LEFT + (ms / (plan.totalMs + 2600)) * (WIDTH - LEFT - 8)).toFixed(1);
  const spans = [
    ...plan.phases.map(({ kind, startMs }) => ({
      label: PHASE_LABELS[kind],
      startMs,
    })),
    { label: "End", startMs: plan.totalMs },
  ];
  const pulses = allPulses(plan);

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} 140" font-family="sans-serif" font-size="13" fill="#33403f">`,
    `<rect width="${WIDTH}" height="140" rx="8" fill="#faf5ec"/>`,
    ...Object.entries(HEIGHTS).map(
      ([name, height]) => `<text x="8" y="${BASE - height + 4}">${name}</text>`,
    ),
    ...spans.map(
      ({ label, startMs }) =>
        `<path d="M${x(startMs)} 12V${BASE + 6}" stroke="#c9c2b4"/><text x="${x(startMs)}" dx="6" y="24" font-weight="bold">${label}</text><text x="${x(startMs)}" y="132" text-anchor="middle">${startMs / 1000} s</text>`,
    ),
    ...pulses.map(
      ({ atMs, level }) =>
        `<path d="M${x(atMs)} ${BASE}v-${HEIGHTS[impactFor(level, "medium")]}" stroke="#2f7774" stroke-width="3" stroke-linecap="round"/>`,
    ),
    "</svg>\n",
  ].join("\n");
}
