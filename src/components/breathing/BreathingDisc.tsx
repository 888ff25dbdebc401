import type { ReactElement } from "react";
import { View, type ViewStyle } from "react-native";

import type { LivePhase } from "@/src/lib/breathing/pacing";

import PhaseMotion from "./PhaseMotion";
import { useReducedMotion } from "./useReducedMotion";

/** At empty lungs. Both are 1 at full lungs. */
const EMPTY = { scale: 0.56, opacity: 0.15 };

export function disc(size: number, edge: string, fill?: string): ViewStyle {
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: 2,
    borderColor: edge,
    backgroundColor: fill,
  };
}

interface Props {
  /** With none, the disc settles at empty lungs. */
  phase: LivePhase | null;
  style: ViewStyle;
  testID: string;
}

/** Follows the fullness of the lungs: by its size, or under reduced motion by its strength. */
export default function BreathingDisc({
  phase,
  style,
  testID,
}: Props): ReactElement {
  const property = useReducedMotion() ? "opacity" : "scale";
  const at = (fullness = 0): number =>
    EMPTY[property] + fullness * (1 - EMPTY[property]);
  return (
    <PhaseMotion
      key={property}
      testID={testID}
      phase={phase}
      property={property}
      from={at(phase?.from)}
      to={at(phase?.to)}
    >
      <View style={style} />
    </PhaseMotion>
  );
}
