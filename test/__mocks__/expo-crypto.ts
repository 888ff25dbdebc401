import { createHash, webcrypto } from "node:crypto";

export { randomUUID } from "node:crypto";
export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };
export const getRandomValues = (array) => webcrypto.getRandomValues(array);
export const digestStringAsync = async (algorithm, text) =>
  createHash(algorithm.replace("-", "")).update(text).digest("hex");
