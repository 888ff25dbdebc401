import type { BadgeCode } from "@/src/lib/vocabulary";

export const BADGES: Record<BadgeCode, { name: string; howToEarn: string }> = {
  first_breath: {
    name: "First breath",
    howToEarn: "Finish a breathing session",
  },
  streak_3: { name: "Three days", howToEarn: "Reach a 3-day streak" },
  streak_7: { name: "One week", howToEarn: "Reach a 7-day streak" },
  streak_30: { name: "One month", howToEarn: "Reach a 30-day streak" },
  minutes_100: { name: "100 minutes", howToEarn: "Spend 100 mindful minutes" },
  reflections_10: { name: "Ten reflections", howToEarn: "Keep 10 reflections" },
  checkins_30: { name: "30 check-ins", howToEarn: "Check in 30 times" },
};
