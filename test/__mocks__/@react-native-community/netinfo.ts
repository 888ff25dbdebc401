import axios, { AxiosError } from "axios";

import { onNewDevice } from "../../device";

const listeners = new Set<(state) => void>();
let isConnected = true;

onNewDevice(() => {
  isConnected = true;
  listeners.clear();
});

axios.interceptors.request.use((config) => {
  if (!isConnected)
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  return config;
});

/** Airplane mode: NetInfo says so, and no call gets out. */
export function setConnected(connected) {
  isConnected = connected;
  for (const listener of [...listeners]) listener({ isConnected });
}

export const connected = () => isConnected;

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
