import { onNewDevice } from "../device";

export const keychain = new Map<string, string>();

onNewDevice(() => keychain.clear());

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync = async (key) => keychain.get(key) ?? null;
export const setItemAsync = async (key, value) => void keychain.set(key, value);
export const deleteItemAsync = async (key) => void keychain.delete(key);
