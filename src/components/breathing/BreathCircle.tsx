import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { LivePhase } from "@/src/lib/breathing/pacing";
import { isHold } from "@/src/lib/breathing/pattern";
import { layout } from "@/src/ui/styles/layout";
import { useAppTheme } from "@/src/ui/styles/themes";

import BreathingDisc, { disc } from "./BreathingDisc";
import HoldCountdown from "./HoldCountdown";
import PhaseLabel from "./PhaseLabel";

interface Props {
  phase: LivePhase | null;
  /** Shown when there is no phase. */
  label: string;
  size: number;
  /** Draws nothing, but a screen reader still hears the label. */
  unseen?: boolean;
}

/** The still centre behind the label, as a share of the whole. */
const CENTRE = 0.5;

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
  const { colors } = useAppTheme();
  const fontSize = Math.round(Math.max(16, size / 10));

  return (
    <View style={[{ height: size }, styles.wide, unseen && styles.unseen]}>
      {!unseen && (
        <>
          <Layer>
            <View
              testID="outline"
              style={[disc(size, colors.shapeEdge), styles.outline]}
            />
          </Layer>
          <Layer>
            <BreathingDisc
              testID="breath"
              phase={phase}
              style={disc(size, colors.shapeEdge, colors.halo)}
            />
          </Layer>
          <Layer>
            <View style={disc(size * CENTRE, colors.shape, colors.shape)}>
              {phase && isHold(phase.kind) && (
                <HoldCountdown
                  key={phase.startMs}
                  endsAt={phase.startedAt + phase.durationMs}
                  fontSize={Math.max(13, 0.7 * fontSize)}
                />
              )}
            </View>
          </Layer>
        </>
      )}
      <Layer>
        <PhaseLabel phase={phase} label={label} fontSize={fontSize} />
      </Layer>
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { alignSelf: "stretch" },
  unseen: { opacity: 0 },
  outline: { borderWidth: 1 },
});
