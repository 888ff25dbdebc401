import { AppState } from "react-native";

import { onNewDevice } from "../device";
import { audioSession, IOS, mixes } from "./mode";
import {
  lockScreenPlayer,
  players,
  remoteHandlers,
  type Player,
} from "./player";
import { androidSource } from "./source";

// What the phone does to players unasked, after expo-audio's AudioModule.swift and AudioModule.kt.

function pauseAll(resumesAfter: Player["resumesAfter"]) {
  for (const player of [...players].filter(({ playing }) => playing)) {
    player.resumesAfter = resumesAfter;
    player.setGoing(false);
  }
}

function resumeAll(after: Player["resumesAfter"]) {
  for (const player of players) {
    if (player.resumesAfter !== after) continue;
    player.resumesAfter = null;
    player.play();
  }
}

function followAppState() {
  AppState.addEventListener("change", (state) => {
    if (audioSession.mode.shouldPlayInBackground) return;
    if (state === "background") pauseAll("return");
    if (state === "active") resumeAll("return");
  });
}
onNewDevice(followAppState);

export async function setIsAudioActiveAsync(active: boolean) {
  await Promise.resolve();
  if (!active) pauseAll(IOS ? "return" : null);
  audioSession[IOS ? "active" : "enabled"] = active;
}

/** A button of the lock screen, or a headset's ("toggle"). iOS sends none to an app that mixes. */
export function remote(command: "play" | "pause" | "toggle") {
  const player = lockScreenPlayer();
  if (!player || (IOS && mixes())) return;
  for (let left = IOS ? remoteHandlers.count : 1; left > 0; left--)
    player.setGoing(
      command === "toggle" ? !player.playing : command === "play",
    );
  if (IOS) audioSession.active ||= player.playing;
}

/** The lock screen's scrubber, which a live stream lacks. */
export async function remoteSeek(seconds: number) {
  const player = lockScreenPlayer();
  if (!player?.lockScreen?.isLiveStream) await player?.seekTo(seconds);
}

/** Android tells only an app that holds the focus. */
export function beginCall() {
  if (IOS || audioSession.focus) pauseAll("call");
  Object.assign(audioSession, { active: false, refusesToActivate: true });
}

/** iOS may end an interruption without leave to resume. */
export function endCall({ resume = true } = {}) {
  audioSession.refusesToActivate = false;
  if (resume) resumeAll("call");
  for (const player of players) player.resumesAfter = null;
}

/** Another app starts its music. */
export function loseAudioForGood() {
  if (IOS ? mixes() : !audioSession.focus) return;
  pauseAll(null);
  audioSession.active = false;
}

/** Every player pauses at once, and JavaScript hears of them one by one. */
export function unplugHeadphones() {
  if (IOS) pauseAll("return");
  else if (androidSource.pausesWithoutHeadphones) pauseAll(null);
}

/** With no error: Android's player goes idle, and iOS's just pauses. */
export function stopBySystem(player: Player) {
  if (IOS) player.setGoing(false);
  else player.fail(null);
}
