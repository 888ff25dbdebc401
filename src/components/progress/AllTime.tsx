import { memo, type ReactElement } from "react";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "@/src/hooks/useStore";
import { minutesByKind } from "@/src/lib/progress/minutes";
import { streakShown } from "@/src/lib/progress/streak";
import { countOf } from "@/src/lib/words";
import { selectTotals } from "@/src/store/records/selectors";

import BadgeGrid from "./BadgeGrid";
import Figures from "./Figures";
import Section from "../common/Section";

function AllTime({ today }: { today: string }): ReactElement {
  const streak = useAppSelector((state) => state.progress.streak);
  const minutes = minutesByKind(useAppSelector(selectTotals, shallowEqual));
  return (
    <>
      <Section title="All time">
        <Figures
          figures={{
            "Total mindful minutes": minutes.total,
            "Current streak": countOf(streakShown(streak, today), "day"),
            "Best streak": countOf(streak.best, "day"),
          }}
        />
      </Section>
      <Section title="Badges">
        <BadgeGrid />
      </Section>
    </>
  );
}

export default memo(AllTime);
