import type { Spoken } from "@/src/lib/records/kinds";
import { sameJson } from "@/src/lib/sameJson";
import type { AnyRecord } from "@/src/lib/schemas/records";

import type { SyncLink } from "./link";
import { countFailure, countTries } from "./push";
import {
  backoffMs,
  isRefusal,
  MAX_TRIES,
  reasonToShow,
  waitAskedBy,
} from "./retries";
import { unsent } from "./row";
import { transferVoice } from "./voices";

interface Upload {
  /** The version whose text the server has. */
  record: Spoken;
  state: "waiting" | "uploaded" | "resting";
  /** Ends the rest. A refused note has none, and rests until `wake`. */
  timer?: ReturnType<typeof setTimeout>;
  refusal?: string | null;
}

/** Uploads voice notes one at a time, beside the rounds, so that no text waits behind one. */
export class VoiceUploads {
  running: Promise<void> | null = null;
  /** By reflection id. */
  private readonly uploads = new Map<string, Upload>();
  private readonly failures = new Map<string, number>();

  /** `requestRound` is called when a note is ready to be confirmed or tried again. */
  constructor(
    private readonly link: SyncLink,
    private readonly requestRound: () => void,
  ) {
    link.stopped.addEventListener("abort", () => this.wake());
  }

  /** Why the server refused a note that still waits. */
  get refusal(): string | null {
    const refused = [...this.uploads.values()].find(
      ({ refusal, record }) => refusal && this.isWanted(record),
    );
    return refused?.refusal ?? null;
  }

  /** Whether this version waits only for its note, so that its text needn't be sent again. */
  isWaitingFor(record: AnyRecord): boolean {
    const upload = this.uploads.get(record.id);
    return upload !== undefined && sameJson(upload.record, record);
  }

  add(record: Spoken): void {
    const upload = this.uploads.get(record.id);
    if (upload?.record.voicePath === record.voicePath) upload.record = record;
    else {
      clearTimeout(upload?.timer);
      this.uploads.set(record.id, { record, state: "waiting" });
      this.running ??= this.run();
    }
  }

  /** Hands the uploaded notes back to the rounds, and returns their reflections' ids. */
  takeUploaded(): Set<string> {
    return this.take("uploaded");
  }

  /** Ends every rest, so that the next round tries those notes again. */
  wake(): void {
    this.take("resting");
  }

  private take(state: Upload["state"]): Set<string> {
    const ids = new Set<string>();
    for (const [id, upload] of this.uploads) {
      if (upload.state !== state) continue;
      clearTimeout(upload.timer);
      this.uploads.delete(id);
      ids.add(id);
    }
    return ids;
  }

  private isWanted({ id, voicePath }: Spoken): boolean {
    const current = this.link.storage.tables.reflections.get(id)?.record;
    return !current?.deleted && current?.voicePath === voicePath;
  }

  private async run(): Promise<void> {
    for (;;) {
      const upload = [...this.uploads.values()].find(
        ({ state }) => state === "waiting",
      );
      if (!upload) break;
      await this.send(upload).catch((error) => this.rest(upload, error));
    }
    this.running = null;
  }

  private async send(upload: Upload): Promise<void> {
    const { api, storage, stopped, mayContinue } = this.link;
    const { id, voicePath: name } = upload.record;
    await mayContinue();
    if (this.isWanted(upload.record)) {
      const options = {
        params: { name },
        data: (await storage.voices.read(name)).buffer,
        headers: { "Content-Type": "audio/mp4" },
      };
      await transferVoice(api, "PUT", id, options, stopped);
    }
    upload.state = "uploaded";
    this.failures.delete(id);
    this.requestRound();
  }

  private async rest(upload: Upload, error: unknown): Promise<void> {
    const { link } = this;
    const { id } = upload.record;
    upload.state = "resting";
    if (link.stopped.aborted || this.uploads.get(id) !== upload) return;
    upload.refusal = reasonToShow(error);
    if (upload.refusal) link.events?.refused(upload.refusal);

    const table = link.storage.tables.reflections;
    const sent = [unsent(upload.record)];
    if (isRefusal(error))
      return countTries(table, sent, MAX_TRIES).catch(() => undefined);

    const failures = (this.failures.get(id) ?? 0) + 1;
    this.failures.set(id, failures);
    upload.timer = setTimeout(
      () => {
        this.uploads.delete(id);
        this.requestRound();
      },
      Math.max(backoffMs(failures), waitAskedBy(error) ?? 0),
    );
    await countFailure(link, table, sent, error).catch(() => undefined);
  }
}
