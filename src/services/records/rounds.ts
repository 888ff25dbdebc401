import { sameReflection } from "@/src/lib/records/content";
import { KINDS, type Spoken } from "@/src/lib/records/kinds";
import { RECORD_KINDS, type RecordKind } from "@/src/lib/vocabulary";

import type { SyncLink } from "./link";
import { pull } from "./pull";
import { countFailure, push } from "./push";
import { requeue } from "./requeue";
import { reasonToShow, waitAskedBy } from "./retries";
import type { RowOf } from "./row";
import type { Table } from "./table";
import { downloadLatestVoices, findLostVoices } from "./voiceDownloads";
import { awaitsUpload, spokenReflections } from "./voices";
import { VoiceUploads } from "./voiceUploads";
import { hasCode } from "../api/client";

export interface Outcome {
  /** Each kind in the round was pulled to its end, so the server was seen to hold each row that is "synced". */
  pulled: boolean;
  /** Something went wrong that is worth trying again soon. */
  failed: boolean;
  /** How long the server asked the app to wait. */
  waitMs: number;
}

export interface Task {
  /** Sends and pulls the reflections and nothing else, which keeps an autosave to two calls. */
  reflectionsOnly: boolean;
  /** Asks the server which voice files it has. */
  checkVoices: boolean;
}

/** What one round gathers as it goes. */
interface Round {
  /** The reflections whose notes went up before it began. */
  uploaded: Set<string>;
  kindsPulled: number;
  errors: unknown[];
  refusal: string | null;
}

/** Does the work of a round: send, pull, and set the voice notes moving. */
export class Rounds {
  readonly uploads: VoiceUploads;
  downloading: Promise<void> | null = null;
  private downloadsWanted = false;

  constructor(
    private readonly link: SyncLink,
    private readonly alongside: (link: SyncLink) => Promise<void>,
    private readonly requestRound: () => void,
  ) {
    this.uploads = new VoiceUploads(link, requestRound);
  }

  async run({ reflectionsOnly, checkVoices }: Task): Promise<Outcome> {
    const { link, uploads } = this;
    const kinds = reflectionsOnly ? ["reflections" as const] : RECORD_KINDS;
    const round: Round = {
      uploaded: uploads.takeUploaded(),
      kindsPulled: 0,
      errors: [],
      refusal: null,
    };
    const note = (error: unknown): void => void round.errors.push(error);
    await this.requeueArrivedVoices().catch(note);
    await Promise.all(
      [
        ...(reflectionsOnly ? [] : [this.alongside(link)]),
        ...kinds.map((kind) => this.exchange(link.storage.tables[kind], round)),
      ].map((work) => work.catch(note)),
    );

    const pulled = round.kindsPulled === kinds.length;
    if (pulled && checkVoices && (await findLostVoices(link).catch(note)))
      this.requestRound();
    if (pulled) this.download();
    link.events?.refused(
      round.refusal ??
        round.errors.map(reasonToShow).find(Boolean) ??
        uploads.refusal,
    );
    return {
      pulled,
      failed: round.errors.length > 0,
      waitMs: Math.max(
        0,
        ...round.errors.map((each) => waitAskedBy(each) ?? 0),
      ),
    };
  }

  private async exchange<K extends RecordKind>(
    table: Table<K>,
    round: Round,
  ): Promise<void> {
    const { link, uploads } = this;
    const sent = table
      .unsentRows()
      .filter(({ record }) => !uploads.isWaitingFor(record));
    const unconfirmed = (): RowOf<K>[] =>
      sent.filter(
        (row) =>
          row.syncState === "local" &&
          table.get(row.record.id) === row &&
          !uploads.isWaitingFor(row.record),
      );
    async function pullAndCount(): Promise<void> {
      await pull(link, table);
      round.kindsPulled += 1;
    }

    try {
      const { statuses, refusal } = await push(link, table, sent).catch(
        async (error) => {
          // A server that can't save may still have news.
          if (!hasCode(error, "unreachable"))
            await pullAndCount().catch(() => undefined);
          throw error;
        },
      );
      round.refusal ??= refusal;
      await pullAndCount();
      // A conflict that the pull didn't settle is with a version from before the cursor.
      if (
        unconfirmed().some(
          (row) =>
            row.tries === 0 && statuses.get(row.record.id) === "conflict",
        )
      )
        await pull(link, table, true);
      await this.startUploads(
        sent
          .flatMap(({ record }) => KINDS[table.kind].spoken(record) ?? [])
          .filter(
            ({ id }) => statuses.get(id) === "saved" && !round.uploaded.has(id),
          ),
      );
      if (unconfirmed().length > 0)
        throw new Error("The server didn't confirm every record.");
    } catch (error) {
      await countFailure(link, table, unconfirmed(), error);
      throw error;
    }
  }

  /** Uploads the notes of those reflections, just `saved` on the server, that are still as they were sent. */
  private async startUploads(saved: Spoken[]): Promise<void> {
    if (saved.length === 0) return;
    const { tables, voices } = this.link.storage;
    const files = new Set(await voices.names());
    for (const record of saved) {
      const row = tables.reflections.get(record.id);
      const now = row && KINDS.reflections.spoken(row.record);
      if (now && sameReflection(now, record) && awaitsUpload(now, files))
        this.uploads.add(now);
    }
  }

  /** Puts back in the outbox each copy whose voice note reached this device after the copy did, so that the note is uploaded under it. */
  private async requeueArrivedVoices(): Promise<void> {
    const { storage } = this.link;
    if (spokenReflections(storage).every(({ voiceStored }) => voiceStored))
      return;
    const files = new Set(await storage.voices.names());
    const table = storage.tables.reflections;
    const rows = table
      .all()
      .filter(({ record }) =>
        awaitsUpload(KINDS.reflections.spoken(record), files),
      );
    await requeue(table, "synced", rows);
  }

  /** Fetches the latest voice notes beside the rounds. One that fails is fetched after the next round, or when it is played. */
  private download(): void {
    this.downloadsWanted = true;
    this.downloading ??= (async () => {
      while (this.downloadsWanted) {
        this.downloadsWanted = false;
        if (await downloadLatestVoices(this.link).catch(() => false))
          this.requestRound();
      }
      this.downloading = null;
    })();
  }
}
