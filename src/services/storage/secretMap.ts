import * as z from "zod/mini";

import { decode, encode } from "./documents";
import { withReadTimeout } from "./readTimeout";
import { secrets, type SecretName } from "./secureStore";
import { failedToWrite } from "./storageError";

interface SecretMap<T> {
  /** Rejects when it is slow or can't be read. */
  read(): Promise<Record<string, T>>;
  write(values: Record<string, T>): Promise<void>;
}

/** Values by key, in one item of the secure store. An empty map leaves no item. */
export function secretMap<T>(
  name: SecretName,
  value: z.ZodMiniType<T>,
): SecretMap<T> {
  return {
    async read() {
      const text = await withReadTimeout(secrets.read(name));
      return text === null ? {} : decode(text, z.record(z.string(), value));
    },
    write: (values) =>
      (Object.keys(values).length > 0
        ? secrets.write(name, encode(values))
        : secrets.remove(name)
      ).catch(failedToWrite),
  };
}
