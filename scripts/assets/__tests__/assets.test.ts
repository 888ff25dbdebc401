import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import {
  argbFromHex,
  Contrast,
  lstarFromArgb,
} from "@material/material-color-utilities";

import { generateCycleChart } from "../cycleChart";
import { generatePalettes } from "../palettes";
import { generateTones } from "../tones";

const palettes = JSON.parse(
  readFileSync("src/ui/styles/palettes.json", "utf8"),
);

/** 16-bit mono at 16 kHz, from -1 to 1. */
function samplesOf(name) {
  const wav = readFileSync(`assets/tones/${name}.wav`);
  const data = wav.subarray(wav.indexOf("data") + 8);
  return Array.from(
    { length: data.length / 2 },
    (_, i) => data.readInt16LE(2 * i) / 32_768,
  );
}

/** The pitch over the fifth of a second from `atS`, by counting rises through zero. */
function pitchOf(name, atS) {
  const part = samplesOf(name).slice(atS * 16_000, (atS + 0.2) * 16_000);
  return 5 * part.filter((sample, i) => sample >= 0 && part[i - 1] < 0).length;
}

test("the committed palettes, chart and tones are what their sources make", async () => {
  assert.deepEqual(palettes, generatePalettes());
  assert.equal(
    readFileSync("docs/images/cycle.svg", "utf8"),
    generateCycleChart(),
  );
  for (const [name, wav] of await generateTones())
    assert.ok(readFileSync(`assets/tones/${name}.wav`).equals(wav), name);
});

test("text has a contrast of 4.5 on every ground, in every palette", () => {
  const tone = (hex) => lstarFromArgb(argbFromHex(hex));
  for (const [name, { light, dark }] of Object.entries(palettes)) {
    for (const c of [light, dark]) {
      const { level0: _transparent, ...levels } = c.elevation;
      const grounds = [
        c.background,
        c.surfaceVariant,
        c.primaryContainer,
        c.secondaryContainer,
        ...Object.values(levels),
      ];
      const inks = [
        c.onSurface,
        c.onSurfaceVariant,
        c.primary,
        c.error,
        c.onPrimaryContainer,
        c.onSecondaryContainer,
      ];
      const pairs = [
        ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
        [c.onPrimary, c.primary],
        [c.onError, c.error],
        [c.inverseOnSurface, c.inverseSurface],
      ];
      for (const [ink, ground] of pairs)
        assert.ok(
          Contrast.ratioOfTones(tone(ink), tone(ground)) >= 4.5,
          `${name}: ${ink} on ${ground}`,
        );
    }
  }
});

test("the inhale's tone rises, the exhale's falls, and the holds and the end differ", () => {
  assert.ok(pitchOf("inhale", 1) > 1.2 * pitchOf("inhale", 0.1));
  assert.ok(pitchOf("exhale", 0.1) > 1.2 * pitchOf("exhale", 1));
  assert.ok(pitchOf("holdFull", 0.1) > 2 * pitchOf("holdEmpty", 0.1));
  assert.ok(
    pitchOf("end", 0.1) > pitchOf("end", 1.3) &&
      pitchOf("end", 1.3) > pitchOf("end", 2.2),
  );
});

test("no tone clicks or clips", () => {
  for (const name of ["inhale", "holdFull", "exhale", "holdEmpty", "end"]) {
    const samples = samplesOf(name);
    assert.ok(
      [...samples.slice(0, 8), ...samples.slice(-8)].every(
        (sample) => Math.abs(sample) < 0.001,
      ),
      `${name} starts and ends in silence`,
    );
    assert.ok(
      samples.every((sample) => Math.abs(sample) < 0.7),
      `${name} has headroom`,
    );
    // A click is a sudden bend. These pitches bend by less than 0.04 from one sample to the next.
    assert.ok(
      samples
        .slice(2)
        .every(
          (sample, i) =>
            Math.abs(sample - 2 * samples[i + 1] + samples[i]) < 0.04,
        ),
      `${name} is smooth`,
    );
  }
});
