import { registerRootComponent } from "expo";
import { createElement } from "react";

import App from "@/src/app/App";
import { launchStore } from "@/src/store/store";

const store = launchStore();

registerRootComponent(() => createElement(App, { store }));
