import { By, error, type WebDriver } from "selenium-webdriver";

import { DOUBLE_TAP_MS } from "../../src/constants/doubleTap";

const WAIT_MS = 60_000;
const POLL_MS = 200;

/** A control that another is about to replace, or that the double-tap guard covers for a moment. */
const PASSING = [
  error.StaleElementReferenceError,
  error.ElementClickInterceptedError,
  error.ElementNotInteractableError,
];

const IS_UNCOVERED = `
  const [control] = arguments;
  control.scrollIntoView({ block: "nearest" });
  const { x, y, width, height } = control.getBoundingClientRect();
  return control.contains(document.elementFromPoint(x + width / 2, y + height / 2));`;

/** Finds controls by their accessible names, and waits for them as a member would. */
export class Visitor {
  constructor(readonly driver: WebDriver) {}

  /** Resolves to the first truthy answer. On giving up, it says what the page shows. */
  async until(what: string, check: () => unknown, waitMs = WAIT_MS) {
    const patiently = async () => {
      try {
        return await check();
      } catch (fault) {
        if (!PASSING.some((kind) => fault instanceof kind)) throw fault;
      }
    };
    try {
      return await this.driver.wait(patiently, waitMs, what, POLL_MS);
    } catch (fault) {
      fault.message += `\nThe page shows:\n${await this.text()}`;
      throw fault;
    }
  }

  text(): Promise<string> {
    return this.driver.executeScript("return document.body.innerText");
  }

  see(pattern: RegExp) {
    return this.until(`See ${pattern}`, async () =>
      pattern.test(await this.text()),
    );
  }

  /** A name that ends in a comma is the beginning of one. */
  find(name: string) {
    return this.use(name, async () => {});
  }

  click(name: string) {
    return this.use(name, (control) => this.clickOnceStill(control));
  }

  type(name: string, text: string) {
    return this.use(name, (control) => control.sendKeys(text));
  }

  openTab(name: string) {
    return this.until(`Open ${name}`, async () => {
      const path = `//*[@role="tab"][contains(., "${name}")]`;
      const [tab] = await this.driver.findElements(By.xpath(path));
      if (tab) await this.clickOnceStill(tab);
      return tab;
    });
  }

  /** WebKit's driver clicks where a control was, and doesn't say if that missed it. */
  private async clickOnceStill(control): Promise<void> {
    const place = async () => JSON.stringify(await control.getRect());
    const before = await place();
    await this.driver.sleep(DOUBLE_TAP_MS);
    const uncovered = await this.driver.executeScript(IS_UNCOVERED, control);
    if (!uncovered || before !== (await place()))
      throw new error.ElementClickInterceptedError("It moved or is covered.");
    await control.click();
  }

  private use(name: string, action) {
    const match = name.endsWith(",") ? "^=" : "=";
    const named = By.css(`[aria-label${match}"${name}"]:not([aria-disabled])`);
    return this.until(`Use ${name}`, async () => {
      for (const control of await this.driver.findElements(named)) {
        if (!(await control.isDisplayed())) continue;
        await action(control);
        return true;
      }
    });
  }
}
