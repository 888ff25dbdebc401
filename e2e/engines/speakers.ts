import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

const RATE = 8000;
/** Out of 32,767. */
const AUDIBLE = 100;

/** A sound server of the test's own, which plays into nothing and tells how much it has heard. */
export async function startSpeakers(home: string) {
  const socket = join(home, "speakers");
  const env = {
    ...process.env,
    HOME: home,
    XDG_RUNTIME_DIR: home,
    PULSE_SERVER: `unix:${socket}`,
  };
  const server = spawn(
    "pulseaudio",
    [
      "-n",
      "--exit-idle-time=-1",
      "--load=module-null-sink",
      `--load=module-native-protocol-unix socket=${socket} auth-anonymous=1`,
    ],
    { env, stdio: "ignore" },
  );
  await once(server, "spawn");
  while (!existsSync(socket)) {
    if (server.exitCode !== null) throw new Error("PulseAudio didn't start.");
    await sleep(50);
  }

  const recorder = spawn(
    "parec",
    ["--format=s16le", `--rate=${RATE}`, "--channels=1", "--latency-msec=100"],
    { env, stdio: ["ignore", "pipe", "ignore"] },
  );
  let audibleSamples = 0;
  recorder.stdout.on("readable", () => {
    // A tenth of a second at a time.
    for (let block; (block = recorder.stdout.read(RATE / 5));) {
      const samples = new Int16Array(Uint8Array.from(block).buffer);
      if (samples.some((sample) => Math.abs(sample) > AUDIBLE))
        audibleSamples += samples.length;
    }
  });

  return {
    /** A browser started with this plays here. */
    env,
    secondsHeard(): number {
      if (recorder.exitCode !== null) throw new Error("parec has stopped.");
      return audibleSamples / RATE;
    },
    stop(): void {
      recorder.kill();
      server.kill();
    },
  };
}
