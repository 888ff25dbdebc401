import { whenNotPacing } from "../backgroundWork";

/** Decoded stereo takes 23 MB a minute. A longer track keeps the element's own loop. */
const LONGEST_S = 300;
/** One side rises faster than the other falls, so the level doesn't dip between them. */
const RISE_S = 0.03;
const FALL_S = 0.08;

/**
 * In a browser, `<audio loop>` leaves a gap at the seam. So a looping track is decoded and sounds from
 * a buffer, while the element plays on unheard, keeping the system's controls and its events.
 */
export class GaplessLoop {
  private readonly direct: GainNode;
  private buffer: AudioBuffer | null = null;
  private file: { uri: string; asked: boolean } | null = null;
  private looping: { source: AudioBufferSourceNode; gain: GainNode } | null =
    null;

  /** `onSounding` is told the file's address each time that the buffer takes over. */
  constructor(
    private readonly element: HTMLAudioElement,
    private readonly output: AudioNode,
    private readonly onSounding: (uri: string) => void,
  ) {
    const context = output.context as AudioContext;
    this.direct = new GainNode(context);
    context
      .createMediaElementSource(element)
      .connect(this.direct)
      .connect(output);
    for (const event of ["playing", "pause"])
      element.addEventListener(event, () => this.follow());
  }

  /** Takes over the object URL, and releases the one before it. */
  setFile(uri: string | null): void {
    if (this.file) URL.revokeObjectURL(this.file.uri);
    this.file = uri === null ? null : { uri, asked: false };
    this.buffer = null;
    this.follow();
  }

  /** Sounds from the buffer exactly when the element is looping and there is one. */
  follow(): void {
    const { element, file, buffer } = this;
    if (!file || !element.loop || element.paused) return this.handBack();
    if (buffer) return this.takeOver(buffer, file.uri);
    this.handBack();
    if (file.asked || !(element.duration <= LONGEST_S)) return;
    file.asked = true;
    // If it can't be decoded, the element goes on looping by itself.
    this.decode(file.uri).catch(() => undefined);
  }

  private async decode(uri: string): Promise<void> {
    await whenNotPacing();
    const bytes = await (await fetch(uri)).arrayBuffer();
    const buffer = await this.output.context.decodeAudioData(bytes);
    if (this.file?.uri !== uri) return;
    this.buffer = buffer;
    this.follow();
  }

  private takeOver(buffer: AudioBuffer, uri: string): void {
    if (this.looping) return;
    const { context } = this.output;
    const source = new AudioBufferSourceNode(context, { buffer, loop: true });
    const gain = new GainNode(context, { gain: 0 });
    source.connect(gain).connect(this.output);
    source.start(0, this.element.currentTime % buffer.duration);
    this.crossfade(this.direct, gain);
    this.looping = { source, gain };
    this.onSounding(uri);
  }

  private handBack(): void {
    if (!this.looping) return;
    const { source, gain } = this.looping;
    this.looping = null;
    this.crossfade(gain, this.direct);
    source.onended = () => gain.disconnect();
    source.stop(this.output.context.currentTime + 6 * FALL_S);
  }

  private crossfade(from: GainNode, to: GainNode): void {
    const { currentTime } = this.output.context;
    from.gain.setTargetAtTime(0, currentTime, FALL_S);
    to.gain.setTargetAtTime(1, currentTime, RISE_S);
  }
}
