import { mdiDownloadOutline } from "@mdi/js";
import { useEffect, type ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { CACHE_BYTES } from "@/src/lib/sounds/eviction";
import { countOf } from "@/src/lib/words";
import { clearSoundCache, readSoundCache } from "@/src/store/sounds/thunks";

import Button from "../common/Button";
import ErrorText from "../common/ErrorText";
import Section from "../common/Section";
import SettingRow from "../common/SettingRow";

const megabytes = (bytes: number): string =>
  `${Math.ceil(bytes / 100_000) / 10} MB`;

export default function AudioCacheSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => state.sounds.saved);
  const task = useTask();
  useEffect(() => void dispatch(readSoundCache()), [dispatch]);

  const sizes = Object.values(saved ?? {});
  const total = sizes.reduce((sum, size) => sum + size, 0);
  const state =
    sizes.length > 0
      ? `${countOf(sizes.length, "sound")}, ${megabytes(total)}`
      : "Empty";

  return (
    <Section
      title="Sounds"
      hint={`Sounds that you play are saved for offline use, up to ${megabytes(CACHE_BYTES)}. Clearing leaves one that is playing.`}
    >
      <SettingRow
        icon={mdiDownloadOutline}
        title="Audio cache"
        state={saved ? state : "Checking…"}
      >
        <Button
          label="Clear audio cache"
          busy={task.busy}
          onPress={() => void task.run(() => dispatch(clearSoundCache()))}
        >
          Clear
        </Button>
      </SettingRow>
      <ErrorText>{task.error}</ErrorText>
    </Section>
  );
}
