import { openDatabase } from "./database";

const database = openDatabase("device");

/** What belongs to the device, whoever is signed in. */
export const deviceStorage = {
  ...database,
  getItem: async (key: string): Promise<string | null> =>
    (await database.getMany([key]))[key] ?? null,
  setItem: (key: string, text: string): Promise<void> =>
    database.setMany({ [key]: text }),
};
