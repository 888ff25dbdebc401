import { act, screen } from "@testing-library/react-native";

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

/** Two taps from Home. */
export async function logMood(face) {
  await tap(face);
  await tap("Save");
  await until(() => expect(screen.queryByText("Save")).not.toBeOnTheScreen());
}

const live = (records) => records.filter(({ deleted }) => !deleted);

export const onDevice = ({ store }) =>
  live(store.getState().records.reflections.map(({ record }) => record));

export const onServer = async ({ token }) =>
  live(await standIn.records("reflections", token));

/** Stores records on the server, as another device would. */
export const put = ({ token, user }, kind, records) =>
  standIn.call("PUT", `/${kind}`, {
    token,
    data: {
      records: records.map((record) => ({ ...record, userId: user.id })),
    },
  });

export const bodies = (records) => records.map(({ body }) => body).sort();

/** Those of the synced rows that the Reflect list has drawn. */
export const headings = () =>
  screen
    .queryAllByLabelText(/, Synced$/)
    .map(({ props }) => props.accessibilityLabel.split(",")[0]);

/** Opens Reflect on a new device, for an account that has these. */
export async function launchWith(reflections) {
  const member = await standIn.signIn();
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
