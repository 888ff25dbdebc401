import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useTheme } from "react-native-paper";

import { CIRCLE_OPACITY } from "@/src/constants/breathing";
import { useReducedMotion } from "./useReducedMotion";
import { FULLNESS } from "@/src/lib/breathing/motion";
import type { LivePhase } from "@/src/lib/breathing/pacing";
import { isHold } from "@/src/lib/breathing/pattern";
import { layout } from "@/src/ui/styles/layout";

import HoldProgress from "./HoldProgress";
import PhaseLabel from "./PhaseLabel";
import PhaseMotion from "./PhaseMotion";

interface Props {
  phase: LivePhase | null;
  /** Shown when there is no phase. */
  label: string;
  size: number;
  /** Draws nothing, but a screen reader still hears the label. */
  unseen?: boolean;
}

/** At empty lungs. Both are 1 at full lungs. */
const EMPTY = { scale: 0.56, opacity: 0.15 };
/** The still centre behind the label, as a share of the whole. */
const CENTRE = 0.5;

const round = (size: number): ViewStyle => ({
  width: size,
  height: size,
  borderRadius: size / 2,
});

function Layer({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, layout.centred]}>{children}</View>
  );
}

/** A disc that swells from a still centre to a still outline, which marks full lungs. */
export default function BreathCircle({
  phase,
  label,
  size,
  unseen,
}: Props): ReactElement {
  const { colors } = useTheme();
  const property = useReducedMotion() ? "opacity" : "scale";
  const [from, to] = FULLNESS[phase?.kind ?? "holdEmpty"];
  const filled = { backgroundColor: colors.primary };

  return (
    <View style={[{ minHeight: size }, styles.wide, unseen && styles.unseen]}>
      {!unseen && (
        <>
          <Layer>
            <View
              style={[
                round(size),
                styles.outline,
                { borderColor: colors.primary },
              ]}
            />
          </Layer>
          <Layer>
            <PhaseMotion
              key={property}
              testID="breath"
              phase={phase}
              property={property}
              from={from || EMPTY[property]}
              to={to || EMPTY[property]}
            >
              <View style={[round(size), filled, styles.breath]} />
            </PhaseMotion>
          </Layer>
          <Layer>
            <View style={[round(size * CENTRE), filled]}>
              {phase && isHold(phase.kind) && (
                <HoldProgress phase={phase} width={size * CENTRE * 0.45} />
              )}
            </View>
          </Layer>
        </>
      )}
      <Layer>
        <PhaseLabel
          phase={phase}
          label={label}
          fontSize={Math.max(20, size / 10)}
        />
      </Layer>
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { alignSelf: "stretch" },
  unseen: { opacity: 0 },
  outline: { borderWidth: 2 },
  breath: { opacity: CIRCLE_OPACITY },
});
