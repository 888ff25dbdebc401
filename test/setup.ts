import fc from "fast-check";

import { resetDevice } from "./device";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("react-native/Libraries/Vibration/Vibration", () => ({
  __esModule: true,
  default: require("./vibration").Vibration,
}));

fc.configureGlobal({ seed: 478 });

beforeEach(resetDevice);
