import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import {
  argbFromHex,
  argbFromRgb,
  Contrast,
  lstarFromArgb,
} from "@material/material-color-utilities";

import { CIRCLE_OPACITY } from "../../../src/constants/breathing";
import { generateCycleChart } from "../cycleChart";
import { generatePalettes } from "../palettes";

const palettes = JSON.parse(
  readFileSync("src/ui/styles/palettes.json", "utf8"),
);

test("the committed palettes and chart are what their sources make", () => {
  assert.deepEqual(palettes, generatePalettes());
  assert.equal(
    readFileSync("docs/images/cycle.svg", "utf8"),
    generateCycleChart(),
  );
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

test("the breathing circle has a contrast of 3 with the ground, in every palette", () => {
  const channels = (hex) =>
    hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  for (const [name, { light, dark }] of Object.entries(palettes)) {
    for (const { primary, background } of [light, dark]) {
      const ground = channels(background);
      const circle = channels(primary).map((value, i) =>
        Math.round(ground[i] + CIRCLE_OPACITY * (value - ground[i])),
      );
      const tones = [circle, ground].map((rgb) =>
        lstarFromArgb(argbFromRgb(...rgb)),
      );
      assert.ok(
        Contrast.ratioOfTones(...tones) >= 3,
        `${name} on ${background}`,
      );
    }
  }
});
