import { onNewDevice } from "../device";

export const openSettings = jest.fn(async () => {});

onNewDevice(() => openSettings.mockClear());
