import { useRef, useState } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { playVoice } from "@/src/services/journal/playVoice";
import { revokeUri } from "@/src/services/storage/folder";
import { openVoiceNote } from "@/src/store/journal/voice";

import { useWhenAway } from "./useWhenAway";

interface VoicePlayer {
  /** Seconds played, or null while it isn't playing. */
  position: number | null;
  loading: boolean;
  error: string | null;
  play(): void;
  stop(): void;
}

/** Plays a reflection's voice note, and stops when the member is no longer looking at it. */
export function useVoicePlayer(id: string, name: string): VoicePlayer {
  const dispatch = useAppDispatch();
  const opening = useTask();
  const [position, setPosition] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const stopPlaying = useRef<() => void>(null);
  const wanted = useRef(false);

  function stop(): void {
    wanted.current = false;
    stopPlaying.current?.();
    stopPlaying.current = null;
    setPosition(null);
  }
  useWhenAway(stop);

  async function play(): Promise<void> {
    wanted.current = true;
    setFailure(null);
    const uri = await dispatch(openVoiceNote(id, name));
    if (!wanted.current) return revokeUri(uri);
    setPosition(0);
    stopPlaying.current = playVoice(uri, {
      progressed: setPosition,
      ended(failed) {
        stop();
        if (failed) setFailure("This voice note couldn't be played.");
      },
    });
  }

  return {
    position,
    loading: opening.busy,
    error: opening.error ?? failure,
    play: () => void opening.run(play),
    stop,
  };
}
