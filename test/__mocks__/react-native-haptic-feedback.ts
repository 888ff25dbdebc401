import { onNewDevice } from "../device";

export const motor = { present: true };

onNewDevice(() => (motor.present = true));

export const isSupported = () => motor.present;
