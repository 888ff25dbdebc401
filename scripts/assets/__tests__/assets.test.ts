import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import {
  argbFromHex,
  Contrast,
  lstarFromArgb,
  yFromLstar,
} from "@material/material-color-utilities";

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

const tone = (hex) => lstarFromArgb(argbFromHex(hex));
const contrast = (one, other) => Contrast.ratioOfTones(tone(one), tone(other));
const brightness = (hex) => yFromLstar(tone(hex));

const schemes = Object.entries(palettes).flatMap(([name, { light, dark }]) => [
  { name, dark: false, c: light },
  { name, dark: true, c: dark },
]);

function groundsOf(c) {
  const { level0: _transparent, ...levels } = c.elevation;
  return [
    c.background,
    c.surfaceVariant,
    c.primaryContainer,
    c.secondaryContainer,
    ...Object.values(levels),
  ];
}

test("text has a contrast of 4.5 on every ground, in every palette", () => {
  for (const { name, c } of schemes) {
    const inks = [
      c.onSurface,
      c.onSurfaceVariant,
      c.primary,
      c.error,
      c.onPrimaryContainer,
      c.onSecondaryContainer,
    ];
    const pairs = [
      ...inks.flatMap((ink) => groundsOf(c).map((ground) => [ink, ground])),
      [c.onShape, c.shape],
      [c.onPrimary, c.primary],
      [c.onErrorContainer, c.errorContainer],
      [c.inverseOnSurface, c.inverseSurface],
      [c.inversePrimary, c.inverseSurface],
    ];
    for (const [ink, ground] of pairs)
      assert.ok(contrast(ink, ground) >= 4.5, `${name}: ${ink} on ${ground}`);
  }
});

test("a shape's edge has a contrast of 3 with every ground, in every palette", () => {
  for (const { name, dark, c } of schemes) {
    const pairs = [
      ...groundsOf(c).map((ground) => [c.shapeEdge, ground]),
      // By day the breathing circle is a solid disc, and by night a ring around a dark one.
      dark ? [c.shapeEdge, c.halo] : [c.halo, c.background],
    ];
    for (const [edge, ground] of pairs)
      assert.ok(contrast(edge, ground) >= 3, `${name}: ${edge} on ${ground}`);
  }
});

test("by night no fill is ten times as bright as the ground, and text outshines every edge", () => {
  for (const { name, c } of schemes.filter(({ dark }) => dark)) {
    const fills = [c.shape, c.halo, c.inverseSurface, c.errorContainer];
    for (const fill of [...fills, ...groundsOf(c)])
      assert.ok(
        brightness(fill) < 10 * brightness(c.background),
        `${name}: ${fill}`,
      );
    for (const ink of [c.onShape, c.onSurface, c.onSurfaceVariant])
      assert.ok(brightness(ink) > brightness(c.shapeEdge), `${name}: ${ink}`);
  }
});
