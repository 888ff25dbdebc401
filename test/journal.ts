import { screen } from "@testing-library/react-native";

import { tap, type, until } from "./app";
import { standIn } from "./standIn";

export const BODY = "Your thoughts";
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
  await until(() => expect(screen.queryByLabelText(BODY) === null).toBe(true));
}

/** Two taps from Home. */
export async function logMood(face) {
  await tap(face);
  await tap("Save");
  await until(() => expect(screen.queryByText("Save") === null).toBe(true));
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
