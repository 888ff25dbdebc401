// Runs the API and Expo's development server, which passes API calls on (see metro.config.js).
// Each follows edits by itself. When one stops, so does the other.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";

const require = createRequire(import.meta.url);
const PORT = process.env.PORT || "3000";
// Its own data, so that a half-written migration can't touch a real journal.
const DATA_DIR = process.env.DATA_DIR || "data";

const run = (script, args, env, input) =>
  spawn(process.execPath, [require.resolve(script), ...args], {
    env: { ...process.env, ...env },
    stdio: [input, "inherit", "inherit"],
  });

const children = [
  run(
    "tsx/cli",
    ["watch", "--clear-screen=false", "server/main.ts"],
    { PORT, DATA_DIR },
    "ignore",
  ),
  run(
    "expo/bin/cli",
    ["start", "--web", ...process.argv.slice(2)],
    {
      DEV_API_URL: `http://127.0.0.1:${PORT}`,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
    "inherit",
  ),
];

const stop = () => children.forEach((child) => child.kill());
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stop);
for (const child of children)
  child.on("exit", (code) => {
    process.exitCode ||= code ?? 0;
    stop();
  });
