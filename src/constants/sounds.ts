import {
  mdiBellOutline,
  mdiLeaf,
  mdiTarget,
  mdiWaveform,
  mdiWeatherNight,
  mdiWeatherPouring,
} from "@mdi/js";

import type { SoundCategory } from "@/src/lib/vocabulary";

export const CATEGORIES: Record<SoundCategory, { name: string; icon: string }> =
  {
    rain: { name: "Rain", icon: mdiWeatherPouring },
    nature: { name: "Nature", icon: mdiLeaf },
    white_noise: { name: "White noise", icon: mdiWaveform },
    focus: { name: "Focus", icon: mdiTarget },
    soundscapes: { name: "Soundscapes", icon: mdiBellOutline },
    sleep: { name: "Sleep", icon: mdiWeatherNight },
  };
