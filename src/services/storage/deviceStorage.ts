import { createAsyncStorage } from "@react-native-async-storage/async-storage";

/** What belongs to the device, whoever is signed in. */
export const deviceStorage = createAsyncStorage("device");
