import { registerRootComponent } from "expo";
import { createElement } from "react";

import App from "@/src/app/App";
import { launchStore } from "@/src/store/store";
import { startApp } from "@/src/ui/launch";

startApp(() => {
  const store = launchStore();
  registerRootComponent(() => createElement(App, { store }));
});
