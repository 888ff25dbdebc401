import { mdiMusicNoteOutline } from "@mdi/js";
import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { preferencesChanged } from "@/src/store/slices/preferencesSlice";

import SettingRow from "../common/SettingRow";
import Toggle from "../common/Toggle";

export default function TonesSetting(): ReactElement {
  const dispatch = useAppDispatch();
  const on = useAppSelector((state) => state.preferences.tones);
  return (
    <SettingRow
      icon={mdiMusicNoteOutline}
      title="Soft tones"
      state={on ? "A tone marks each phase" : "Off"}
    >
      <Toggle
        label="Soft tones"
        value={on}
        onChange={(tones) => dispatch(preferencesChanged({ tones }))}
      />
    </SettingRow>
  );
}
