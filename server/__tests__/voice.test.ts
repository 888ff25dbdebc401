import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import { before, it } from "node:test";

import { memberOf } from "../db/member";
import { keepHouse } from "../housekeeping";
import { deleteReflection } from "../records/reflections";
import { voiceFolder } from "../voice/files";
import { refusal } from "./support/client";
import { onEachEngine } from "./support/engines";
import { aRecording } from "./support/recordings";
import { aReflection, several } from "./support/records";
import { serverFor } from "./support/testServer";
import { TINY_FLAC } from "./support/tinySounds";

onEachEngine("voice notes", (engine) => {
  const server = serverFor(engine);
  let audio;
  before(async () => (audio = await aRecording(20)));

  async function withReflection(voicePath = "a1.m4a") {
    const member = await server.signIn();
    const reflection = aReflection({
      voicePath,
      voiceDurationS: voicePath && 20,
    });
    await member.save("reflections", reflection);
    const path = `/reflections/${reflection.id}/voice`;
    return {
      member,
      reflection,
      path,
      current: async () => (await member.pull("reflections")).records[0],
    };
  }
  async function withNote() {
    const made = await withReflection();
    assert.equal(
      (await made.member.put(`${made.path}?name=a1.m4a`, audio)).status,
      204,
    );
    return made;
  }

  it("stores a note as one change that keeps the revision", async () => {
    const { member, reflection, path } = await withReflection();
    const first = await member.pull("reflections");
    await member.put(`${path}?name=a1.m4a`, audio);
    const second = await member.pull("reflections", first.cursor);
    assert.deepEqual(second.records, [
      { ...first.records[0], voiceStored: true },
    ]);

    await member.put(path, audio);
    await member.save("reflections", reflection);
    assert.deepEqual(
      (await member.pull("reflections", second.cursor)).records,
      [],
    );
    assert.equal((await server.voiceFiles(member)).length, 1);
  });

  it("plays on a second device, whole or by range, and is never cached", async () => {
    const { member, path } = await withNote();
    const tablet = await server.signIn(member.user.email);
    const { bytes, headers } = await tablet.get(path);
    assert.deepEqual(bytes, audio);
    assert.deepEqual(
      [headers.get("content-type"), headers.get("cache-control")],
      ["audio/mp4", "no-store"],
    );
    const part = await tablet.get(path, { range: "bytes=4-11" });
    assert.deepEqual([part.status, part.bytes], [206, audio.subarray(4, 12)]);
    assert.deepEqual(
      refusal(await tablet.get(path, { range: "bytes=9999999-" })),
      [416, "bad_range"],
    );
  });

  it("gives no other recording in place of the one that is named", async () => {
    const { member, path } = await withNote();
    assert.equal((await member.get(`${path}?name=a1.m4a`)).status, 200);
    assert.deepEqual(refusal(await member.get(`${path}?name=b2.m4a`)), [
      409,
      "voice_superseded",
    ]);
  });

  it("names and measures a note for a reflection that has none", async () => {
    const { member, path, current } = await withReflection(null);
    assert.deepEqual(refusal(await member.get(path)), [404, "voice_missing"]);
    await member.send("PUT", path, audio, {
      "content-type": "application/octet-stream",
    });
    const { voicePath, voiceDurationS, voiceStored, revision } =
      await current();
    assert.match(voicePath, /\.m4a$/);
    assert.deepEqual(
      [voiceDurationS, voiceStored, revision],
      [20, true, { phone: 1, server: 1 }],
    );
  });

  it("keeps one file when unnamed uploads race", async () => {
    const { member, path } = await withReflection(null);
    await Promise.all(several(4, () => member.put(path, audio)));
    assert.equal((await server.voiceFiles(member)).length, 1);
    assert.deepEqual((await member.get(path)).bytes, audio);
  });

  it("takes AAC in the forms that recorders write, up to five minutes and a moment", async () => {
    for (const [seconds, format, voiceDurationS] of [
      [301, undefined, 300],
      [3, "fragmented", 3],
      [3, "adts", 3],
    ]) {
      const { member, path, current } = await withReflection(null);
      await member.put(path, await aRecording(seconds, "aac", format));
      assert.equal((await current()).voiceDurationS, voiceDurationS);
      assert.equal(
        String((await member.get(path)).bytes.subarray(4, 8)),
        "ftyp",
      );
    }
  });

  it("refuses what isn't a voice note, and keeps the one that it has", async () => {
    const { member, path } = await withNote();
    const notAac = [
      Buffer.alloc(0),
      Buffer.from("<html>"),
      TINY_FLAC,
      await aRecording(2, "opus"),
      audio.subarray(0, 1000),
    ];
    for (const bytes of notAac)
      assert.deepEqual(refusal(await member.put(path, bytes)), [
        415,
        "not_aac",
      ]);
    for (const container of ["mp4", "adts"])
      assert.deepEqual(
        refusal(
          await member.put(path, await aRecording(305, "aac", container)),
        ),
        [413, "voice_too_long"],
      );
    assert.deepEqual(refusal(await member.put(`${path}?name=b2.m4a`, audio)), [
      409,
      "voice_superseded",
    ]);
    assert.deepEqual(
      refusal(await member.put(`${path}?name=../a1.m4a`, audio)),
      [400, "invalid"],
    );
    assert.deepEqual(
      refusal(await member.put(`/reflections/${randomUUID()}/voice`, audio)),
      [404, "not_found"],
    );
    assert.deepEqual((await member.get(path)).bytes, audio);
  });

  it("takes no device's word for voiceStored", async () => {
    const { member, reflection, path, current } = await withReflection();
    await member.save("reflections", {
      ...reflection,
      voiceStored: true,
      revision: { phone: 2 },
    });
    assert.equal((await current()).voiceStored, false);
    await member.put(path, audio);
    await member.save("reflections", {
      ...reflection,
      body: "Edited.",
      voiceStored: false,
      revision: { phone: 3 },
    });
    assert.equal((await current()).voiceStored, true);
  });

  const edit =
    (changes) =>
    ({ member, reflection }) =>
      member.save("reflections", {
        ...reflection,
        ...changes,
        revision: { phone: 2 },
      });
  for (const [what, act] of Object.entries({
    "a new recording": edit({ voicePath: "b2.m4a" }),
    "a cleared voicePath": edit({ voicePath: null }),
    "a deletion marker": edit({ deleted: true }),
    "deleting the note": ({ member, path }) => member.delete(path),
    "deleting the reflection": ({ member, reflection }) =>
      member.delete(`/reflections/${reflection.id}`),
  })) {
    it(`removes the file after ${what}`, async () => {
      const made = await withNote();
      await act(made);
      assert.deepEqual(await server.voiceFiles(made.member), []);
      assert.ok(!(await made.current()).voiceStored);
      assert.equal((await made.member.get(made.path)).status, 404);
    });
  }

  it("keeps the file through a conflict, and through the deletion of a copy", async () => {
    const { member, reflection, path } = await withNote();
    const copy = aReflection({ voicePath: "a1.m4a", copyOf: reflection.id });
    const diverged = {
      ...reflection,
      voicePath: null,
      revision: { tablet: 1 },
    };
    assert.deepEqual(await member.save("reflections", diverged, copy), [
      "conflict",
      "saved",
    ]);
    await member.put(`/reflections/${copy.id}/voice`, audio);
    await member.delete(`/reflections/${copy.id}`);
    assert.deepEqual((await member.get(path)).bytes, audio);
  });

  it("asks again for a file that has vanished", async () => {
    const { member, path } = await withNote();
    const { records, cursor } = await member.pull("reflections");
    rmSync(voiceFolder(server.context.config, member.user.id), {
      recursive: true,
    });
    assert.deepEqual((await member.get("/voice-notes")).body.records, []);
    assert.deepEqual(refusal(await member.get(path)), [404, "voice_missing"]);
    assert.deepEqual((await member.pull("reflections", cursor)).records, [
      { ...records[0], voiceStored: false },
    ]);
  });

  it("finishes a removal that was cut short, unless the note has come back", async () => {
    const [gone, back] = [await withNote(), await withNote()];
    for (const { member, reflection } of [gone, back])
      await memberOf(server.context.db, member.user.id).write((scope) =>
        deleteReflection(scope, reflection.id),
      );
    await back.member.save("reflections", {
      ...back.reflection,
      revision: { phone: 2, server: 1 },
    });
    await back.member.put(back.path, audio);

    await keepHouse(server.context);
    assert.deepEqual(await server.voiceFiles(gone.member), []);
    assert.deepEqual((await back.member.get(back.path)).bytes, audio);
  });
});
