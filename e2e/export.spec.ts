import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { readFile } from "node:fs/promises";

import { unzipSync } from "fflate";

import { expect, expectAccessible, test } from "./support/fixtures";
import { logMood } from "./support/journal";
import { button } from "./support/pages";

const VOICE = readFileSync(
  "src/services/records/__tests__/samples/silence.m4a",
);

async function recordElsewhere(server, { token, user }) {
  const [id, voicePath, now] = [
    randomUUID(),
    `${randomUUID()}.m4a`,
    new Date().toISOString(),
  ];
  const record = {
    id,
    userId: user.id,
    voicePath,
    body: "",
    voiceDurationS: 1,
    createdAt: now,
    updatedAt: now,
  };
  await server.call("PUT", "/reflections", {
    token,
    data: { records: [record] },
  });
  await fetch(`${server.url}/reflections/${id}/voice?name=${voicePath}`, {
    method: "PUT",
    headers: { Authorization: `Bearer ${token}`, "Content-Type": "audio/mp4" },
    body: VOICE,
  });
}

const privateFolders = (page) =>
  page.evaluate(async () =>
    Array.fromAsync((await navigator.storage.getDirectory()).keys()),
  );

test("the export downloads as one dated file, with what hasn't synced", async ({
  page,
  context,
  member,
}) => {
  await context.route("**/moods*", (route) => route.abort());
  await logMood(page, "Great");
  await button(page, "Settings").click();
  const downloading = page.waitForEvent("download");
  await button(page, "Export my data").click();

  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(
    /^stress-relief-mindfulness-\d{4}-\d\d-\d\d\.json$/,
  );
  expect(
    JSON.parse(await readFile(await download.path(), "utf8")),
  ).toMatchObject({
    formatVersion: 1,
    user: { email: member.user.email },
    moods: [{ mood: 5 }],
    streak: { current: 1 },
  });
});

for (const fileSystem of ["with", "without"]) {
  test(`the delete dialog's ZIP holds every voice note, in a browser ${fileSystem} a private file system`, async ({
    page,
    server,
    member,
  }) => {
    // More than a new device fetches.
    for (let made = 0; made < 22; made++) await recordElsewhere(server, member);
    if (fileSystem === "without")
      await page.addInitScript("delete window.FileSystemWritableFileStream");
    await page.reload();
    await button(page, "Settings").click();
    await button(page, "Delete account").click();
    const downloading = page.waitForEvent("download");
    await button(page, "Export with voice notes").click();
    const download = await downloading;
    await expectAccessible(page);
    await page.getByLabel("Type DELETE").fill("DELETE");
    await button(page, "Delete for good").click();
    await expect(page.getByText(/have been deleted/)).toBeVisible();

    const {
      [download.suggestedFilename().replace(/zip$/, "json")]: json,
      ...recordings
    } = unzipSync(await readFile(await download.path()));
    const { voiceNotes } = JSON.parse(Buffer.from(json).toString());
    expect([voiceNotes.length, Object.keys(recordings).length]).toEqual([
      22, 22,
    ]);
    for (const { voicePath } of voiceNotes)
      expect(VOICE.equals(recordings[voicePath])).toBe(true);

    expect(await privateFolders(page)).toEqual(
      fileSystem === "with" ? ["archives"] : [],
    );
    await page.reload();
    await expect.poll(() => privateFolders(page)).toEqual([]);
  });
}
