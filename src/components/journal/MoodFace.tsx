import {
  mdiEmoticonExcitedOutline,
  mdiEmoticonFrownOutline,
  mdiEmoticonHappyOutline,
  mdiEmoticonNeutralOutline,
  mdiEmoticonSadOutline,
} from "@mdi/js";
import type { ReactElement } from "react";

import Icon from "@/src/ui/Icon";

const FACES = [
  mdiEmoticonFrownOutline,
  mdiEmoticonSadOutline,
  mdiEmoticonNeutralOutline,
  mdiEmoticonHappyOutline,
  mdiEmoticonExcitedOutline,
];

interface Props {
  mood: number;
  size: number;
  color: string;
}

export default function MoodFace({ mood, ...look }: Props): ReactElement {
  return <Icon name={FACES[Math.round(mood) - 1] ?? ""} {...look} />;
}
