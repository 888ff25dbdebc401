import { act, screen } from "@testing-library/react-native";

import {
  aMood,
  aReflection,
  several,
} from "@/server/__tests__/support/records";
import { refreshRecords } from "@/src/store/records/thunks";

import { launchSignedIn, pass, tap, type, until } from "./app";
import { standIn } from "./standIn";

export const BODY = "Your thoughts";
export const NOTE = "Note (optional)";
export const TITLE = "Title (optional)";

export const labelled = (label) => until(() => screen.getByLabelText(label));
export const valueOf = async (label) => (await labelled(label)).props.value;

/** Matches a line of the Reflect list. */
export const entry = (heading, ending = "") =>
  new RegExp(`^${heading}, .*${ending}$`);

export async function newReflection(body?) {
  await tap("Reflect", "tab");
  await tap("New");
  await labelled(BODY);
  if (body) await type(BODY, body);
}

/** Taps Done or Back, and waits for the editor to go. */
export async function leaveBy(name) {
  await tap(name);
  await until(() =>
    expect(screen.queryByLabelText(BODY)).not.toBeOnTheScreen(),
  );
}

/** Taps each in turn, and waits for the check-in form to go. */
export async function closeBy(...names) {
  for (const name of names) await tap(name);
  await until(() =>
    expect(screen.queryByLabelText(NOTE)).not.toBeOnTheScreen(),
  );
}

/** Two taps from Home. */
export async function logMood(face) {
  await tap(face);
  await tap("Save");
  await until(() => expect(screen.queryByText("Save")).not.toBeOnTheScreen());
}

const LONG_AGO = {
  createdAt: "2020-01-01T09:00:00.000Z",
  localDate: "2020-01-01",
};

/** Without the deleted ones, and without the history that `aMemberWithHistory` gives. */
export const live = (records) =>
  records.filter(
    ({ deleted, createdAt }) => !deleted && createdAt !== LONG_AGO.createdAt,
  );

export const onDevice = ({ store }) =>
  live(store.getState().records.reflections.map(({ record }) => record));

export const onServer = async ({ token }) =>
  live(await standIn.records("reflections", token));

export const moodsOnServer = async ({ token }) =>
  live(await standIn.records("moods", token));

/** Stores records on the server, as another device would. */
export const put = ({ token, user }, kind, records) =>
  standIn.call("PUT", `/${kind}`, {
    token,
    data: {
      records: records.map((record) => ({ ...record, userId: user.id })),
    },
  });

/** An empty account hides the faults that depend on the size of a table. */
export async function aMemberWithHistory() {
  const member = await standIn.signIn();
  const old = { ...LONG_AGO, title: "Long ago" };
  await put(
    member,
    "moods",
    several(40, () => aMood(LONG_AGO)),
  );
  await put(
    member,
    "reflections",
    several(40, () => aReflection(old)),
  );
  return member;
}

export const bodies = (records) => records.map(({ body }) => body).sort();

/** Those of the synced rows that the Reflect list has drawn. */
export const headings = () =>
  screen
    .queryAllByLabelText(/, Synced$/)
    .map(({ props }) => props.accessibilityLabel.split(",")[0]);

/** Opens Reflect on a new device, for an account that has these. */
export async function launchWith(reflections, signIn = standIn.signIn) {
  const member = await signIn();
  await put(member, "reflections", reflections);
  const app = await launchSignedIn(member);
  await tap("Reflect", "tab");
  return app;
}

/** Has the device fetch what is new, without a touch. */
export const pull = ({ store }) =>
  act(async () => void store.dispatch(refreshRecords()));

export async function recordFor(seconds) {
  await tap("Record");
  await labelled("Stop recording");
  await pass(seconds * 1000);
}
