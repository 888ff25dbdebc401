import fc from "fast-check";

import { resetDevice } from "./device";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

fc.configureGlobal({ seed: 478 });

beforeEach(resetDevice);
