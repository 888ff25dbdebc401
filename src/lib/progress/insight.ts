import { monthOf, weekdayOf } from "../calendar";
import type { MonthlyInsight } from "../schemas/progress";
import type { MoodEntry, Session } from "../schemas/records";
import { MOOD_TAGS, type MoodTag } from "../vocabulary";
import { countedMinutes } from "./activity";

type CheckIn = Pick<MoodEntry, "localDate" | "mood" | "tags">;

const SUMMARY_CHECK_INS = 3;
const WEEKDAY_CHECK_INS = 2;

const moodSum = (moods: readonly CheckIn[]): number =>
  moods.reduce((sum, { mood }) => sum + mood, 0);

/** Ties go to the earlier tag. */
function topTag(moods: readonly CheckIn[]): MoodTag | null {
  const uses = MOOD_TAGS.map((tag) => ({
    tag,
    count: moods.filter(({ tags }) => tags.includes(tag)).length,
  }));
  return (
    uses.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count)[0]
      ?.tag ?? null
  );
}

/** Ties go to more entries, then to the earlier day. Means are compared as whole numbers. */
function bestWeekday(moods: readonly CheckIn[]): number | null {
  const days = [1, 2, 3, 4, 5, 6, 7].map((weekday) => {
    const entries = moods.filter(
      ({ localDate }) => weekdayOf(localDate) === weekday,
    );
    return { weekday, count: entries.length, sum: moodSum(entries) };
  });
  return (
    days
      .filter(({ count }) => count >= WEEKDAY_CHECK_INS)
      .sort((a, b) => b.sum * a.count - a.sum * b.count || b.count - a.count)[0]
      ?.weekday ?? null
  );
}

/** Records of other months are passed over. */
export function monthlyInsight(
  month: string,
  allMoods: readonly CheckIn[],
  allSessions: readonly Pick<
    Session,
    "localDate" | "completed" | "durationS"
  >[],
): MonthlyInsight {
  const inMonth = ({ localDate }: { localDate: string }): boolean =>
    monthOf(localDate) === month;
  const moods = allMoods.filter(inMonth);
  return {
    month,
    // Scaling before dividing keeps halves exact: 29/20 is 1.5.
    avgMood:
      moods.length > 0
        ? Math.round((10 * moodSum(moods)) / moods.length) / 10
        : null,
    minutes: countedMinutes(allSessions.filter(inMonth)),
    topTag: topTag(moods),
    bestWeekday: bestWeekday(moods),
    checkIns: moods.length,
  };
}

export function hasSummary(insight: MonthlyInsight): boolean {
  return insight.checkIns >= SUMMARY_CHECK_INS;
}
