import assert from "node:assert/strict";
import {
  existsSync,
  readdirSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { after, before, describe, it } from "node:test";

import { RECIPES } from "../synthesis/tracks";
import {
  bendsOf,
  decibels,
  densityAt,
  envelopeOf,
  loudnessOf,
  mean,
  speakerLossOf,
} from "./support/acoustics";
import { startCommand } from "./support/command";
import { decodeFlac } from "./support/flacDecoder";
import { tempFolder } from "./support/folders";
import { several } from "./support/records";

const quantile = (values, part) =>
  Float64Array.from(values).sort()[Math.floor(part * (values.length - 1))];

describe("the built-in tracks", () => {
  const DATA_DIR = tempFolder();
  const folder = join(DATA_DIR, "media", "sounds");
  const onDisk = () =>
    (existsSync(folder) ? readdirSync(folder) : []).filter((name) =>
      name.endsWith(".flac"),
    );
  const tracks = new Map();
  let atReady, firstMade, sounds, server;

  // The first start is killed midway, and the second finishes its work.
  before(async () => {
    const first = await startCommand({ DATA_DIR });
    atReady = onDisk();
    const signedIn = await first.signIn();
    await signedIn.get("/sounds/ocean-waves/url");
    await first.stop("SIGKILL");
    firstMade = onDisk();

    server = await startCommand({ DATA_DIR });
    const member = server.as(signedIn);
    await member.put("/entitlement", {
      productId: "premium_monthly",
      expiresAt: "2999-01-01T00:00:00Z",
    });
    sounds = (await member.get("/sounds")).body.records;
    for (const { id } of sounds) {
      const { bytes } = await server.get(
        (await member.get(`/sounds/${id}/url`)).body.url,
      );
      tracks.set(id, { bytes, ...(await decodeFlac(bytes)) });
    }
  });
  after(() => server.stop());
  const leftOf = (id) => ({
    rate: tracks.get(id).rate,
    samples: tracks.get(id).channels[0],
  });

  it("don't delay the start, and are waited for", () => {
    assert.ok(atReady.length < RECIPES.size);
    assert.ok(firstMade.includes("ocean-waves.flac"));
    assert.equal(server.output.stderr, "");
  });

  it("are as long and as large as the catalogue says", () => {
    assert.deepEqual(
      sounds.map(({ storageKey }) => storageKey),
      [...RECIPES.keys()],
    );
    for (const { id, durationS, sizeBytes } of sounds) {
      const { bytes, rate, channels } = tracks.get(id);
      assert.ok(durationS >= 60);
      assert.deepEqual(
        [channels[0].length / rate, bytes.length],
        [durationS, sizeBytes],
      );
    }
  });

  it("are equally loud, and never clip", () => {
    for (const [id, { rate, channels }] of tracks) {
      const loudness = loudnessOf(channels, rate);
      assert.ok(Math.abs(loudness + 23) < 0.5, `${id}: ${loudness} LUFS`);
      for (const samples of channels)
        assert.ok(
          samples.every((value) => Math.abs(value) < 0.9),
          id,
        );
    }
  });

  it("carry on a phone's speaker, all but brown noise, which is low by definition", () => {
    for (const [id, { rate, channels }] of tracks) {
      if (id === "brown-noise") continue;
      const loss = speakerLossOf(channels, rate);
      assert.ok(loss <= 6, `${id} loses ${loss} dB`);
    }
  });

  it("loop with no click and no gap", () => {
    for (const [id, { rate, channels }] of tracks) {
      for (const samples of channels) {
        const joined = Float32Array.from([
          ...samples.subarray(-rate),
          ...samples.subarray(0, rate),
        ]);
        const bends = bendsOf(joined.subarray(rate - 2000, rate + 2000));
        assert.ok(
          Math.max(bends[2000], bends[2001]) <=
            quantile(bends.subarray(2), 0.998),
          `${id} clicks`,
        );

        const levels = envelopeOf(joined, rate / 20).map(decibels);
        const atSeam = Math.min(levels[19], levels[20]);
        assert.ok(
          atSeam > -60 && atSeam > quantile(levels, 0.25) - 5,
          `${id} has a gap`,
        );
      }
    }
  });

  for (const [id, slope] of [
    ["white-noise", 0],
    ["pink-noise", -3],
    ["brown-noise", -6],
  ]) {
    it(`${id} changes by ${slope} dB in each octave`, () => {
      const { samples, rate } = leftOf(id);
      const levels = [125, 250, 500, 1000, 2000, 4000, 8000].map(
        (hz, octave) => densityAt(samples, rate, hz) - slope * octave,
      );
      for (const level of levels)
        assert.ok(Math.abs(level - mean(levels)) < 1, `${levels}`);
    });
  }

  it("rain has drops, where plain noise has none", () => {
    function dropsPerSecond(id) {
      const { samples, rate } = leftOf(id);
      const powers = envelopeOf(bendsOf(samples), rate / 250);
      const usual = quantile(powers, 0.5);
      return (
        powers.filter(
          (power, i) => power > 4 * usual && power > 2 * powers[i - 1],
        ).length / 60
      );
    }
    assert.equal(dropsPerSecond("pink-noise"), 0);
    for (const id of ["gentle-rain", "rain-on-the-roof"])
      assert.ok(dropsPerSecond(id) > 3, `${id}: ${dropsPerSecond(id)}`);
  });

  it("waves swell and draw back about every ten seconds", () => {
    const { samples, rate } = leftOf("ocean-waves");
    const levels = envelopeOf(samples, rate).map(decibels);
    const middle = mean(levels);
    assert.ok(Math.max(...levels) - Math.min(...levels) > 9);
    assert.equal(
      levels.filter((level, i) => level > middle && levels.at(i - 1) <= middle)
        .length,
      6,
    );
  });

  it("come out the same from two servers that make them at once, which clear up after a kill", async () => {
    rmSync(join(folder, "white-noise.flac"));
    const abandoned = join(folder, ".partial", "abandoned");
    writeFileSync(abandoned, "fLaC");
    utimesSync(abandoned, 0, 0);

    const servers = await Promise.all(
      several(2, () =>
        startCommand({
          DATA_DIR: tempFolder(),
          MEDIA_DIR: join(DATA_DIR, "media"),
        }),
      ),
    );
    try {
      for (const each of servers) {
        const member = await each.signIn();
        const { bytes } = await each.get(
          (await member.get("/sounds/white-noise/url")).body.url,
        );
        assert.ok(bytes.equals(tracks.get("white-noise").bytes));
      }
      assert.ok(!existsSync(abandoned));
    } finally {
      await Promise.all(servers.map((each) => each.stop()));
    }
  });
});
