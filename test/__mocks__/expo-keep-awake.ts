import { onNewDevice } from "../device";

export const wakeLocks = new Set<string>();

onNewDevice(() => wakeLocks.clear());

export const activateKeepAwakeAsync = async (tag) => void wakeLocks.add(tag);
export const deactivateKeepAwake = async (tag) => void wakeLocks.delete(tag);
