import { execFileSync } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";

import { Capabilities, WebDriver } from "selenium-webdriver";
import firefox from "selenium-webdriver/firefox";
import { Executor, HttpClient } from "selenium-webdriver/http";
import { findFreePort } from "selenium-webdriver/net/portprober";
import { DriverService } from "selenium-webdriver/remote";

// Each browser has a microphone, and plays sound only after a click, as a phone's does.

/** Given no path, Selenium would download a driver. */
function installed(program: string): string {
  try {
    return execFileSync("which", [program], { encoding: "utf8" }).trim();
  } catch {
    throw new Error(`${program} isn't on the PATH. .ci/run installs it.`);
  }
}

async function startWebKit(env): Promise<WebDriver> {
  const port = await findFreePort();
  const service = new DriverService(installed("WebKitWebDriver"), {
    port,
    args: [`--port=${port}`],
    loopback: true,
    env,
  });
  const binary = readdirSync("/usr/lib")
    .map((folder) => `/usr/lib/${folder}/webkit2gtk-4.1/MiniBrowser`)
    .find(existsSync);
  return WebDriver.createSession(
    new Executor(service.start().then((url) => new HttpClient(url))),
    new Capabilities({
      "webkitgtk:browserOptions": {
        binary,
        args: [
          "--automation",
          "--enable-mock-capture-devices=true",
          "--autoplay-policy=deny",
        ],
      },
    }),
    () => service.kill(),
  );
}

async function startFirefox(env): Promise<WebDriver> {
  return firefox.Driver.createSession(
    new firefox.Options()
      .setBinary(installed("firefox-esr"))
      .setPreference("media.navigator.streams.fake", true)
      .setPreference("media.navigator.permission.disabled", true)
      .setPreference("media.autoplay.default", 1),
    new firefox.ServiceBuilder(installed("geckodriver"))
      .setEnvironment(env)
      .build(),
  );
}

export const BROWSERS = { WebKitGTK: startWebKit, Firefox: startFirefox };
