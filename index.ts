import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/src/app/App";
import { launchStore } from "@/src/store/store";
import { startApp } from "@/src/ui/launch";

startApp(() => {
  // The store comes first, so that the device is read while the screens' modules run.
  const store = launchStore();
  registerRootComponent(() => createElement(App, { store }));
});
