import { mdiPause, mdiPlay } from "@mdi/js";
import type { ReactElement, Ref } from "react";
import type { View } from "react-native";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { selectIsBreathing } from "@/src/store/breathing/selectors";
import { togglePause } from "@/src/store/breathing/session";

import Button from "../common/Button";

/** Quiet while the circle has the attention, and filled once Resume is the thing to do. */
export default function PauseButton({
  ref,
}: {
  ref?: Ref<View>;
}): ReactElement {
  const dispatch = useAppDispatch();
  const breathing = useAppSelector(selectIsBreathing);
  return (
    <Button
      ref={ref}
      mode={breathing ? "outlined" : "contained"}
      icon={breathing ? mdiPause : mdiPlay}
      onPress={() => dispatch(togglePause())}
    >
      {breathing ? "Pause" : "Resume"}
    </Button>
  );
}
