import { mdiMusicNoteOutline } from "@mdi/js";
import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { deviceSettingsChanged } from "@/src/store/slices/deviceSettingsSlice";

import ToggleRow from "../common/ToggleRow";

export default function TonesSetting(): ReactElement {
  const dispatch = useAppDispatch();
  const on = useAppSelector((state) => state.deviceSettings.tones);
  return (
    <ToggleRow
      icon={mdiMusicNoteOutline}
      title="Soft tones"
      state={on ? "A tone marks each phase" : "Off"}
      value={on}
      onChange={(tones) => dispatch(deviceSettingsChanged({ tones }))}
    />
  );
}
