import type { Page } from "@playwright/test";

/** Taps what a page sends to its speakers. `ear.samples()` is the last two thirds of a second of it. */
const EAR = `(() => {
  const ear = (window.ear = { analyser: null, element: null, tappedAt: 0 });
  addEventListener("pointerup", (event) => (ear.tappedAt = event.timeStamp), true);

  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (to, ...rest) {
    if (to instanceof AudioDestinationNode && this.context instanceof AudioContext)
      connect.call(this, (ear.analyser = new AnalyserNode(this.context, { fftSize: 32768 })));
    return connect.call(this, to, ...rest);
  };
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call((ear.element = this));
  };

  ear.samples = () => {
    const samples = new Float32Array(32768);
    if (ear.analyser?.context.state === "running") ear.analyser.getFloatTimeDomainData(samples);
    return samples;
  };
  ear.level = () => Math.sqrt(ear.samples().reduce((sum, x) => sum + x * x, 0) / 32768);
})()`;

/** Call before the page loads. */
export async function addEar(page: Page): Promise<void> {
  await page.addInitScript(EAR);
}

/** The RMS of what is sounding, from 0 to 1. */
export const level = (page: Page): Promise<number> =>
  page.evaluate("ear.level()");

export const position = (page: Page): Promise<number> =>
  page.evaluate("ear.element?.currentTime ?? 0");
