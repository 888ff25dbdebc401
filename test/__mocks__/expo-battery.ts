import { onNewDevice } from "../device";

export const battery = { lowPowerMode: false };

onNewDevice(() => (battery.lowPowerMode = false));

export const useLowPowerMode = () => battery.lowPowerMode;
