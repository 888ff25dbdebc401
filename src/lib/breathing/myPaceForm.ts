import { foldDigits } from "../typed";
import { mapPhases } from "./myPace";
import {
  breathOf,
  breathsAMinute,
  brokenLimit,
  cycleMsOf,
  isHold,
  PATTERN_LIMITS_MS,
  PHASE_FIELDS,
  shortestMs,
  type Pattern,
} from "./pattern";

type PaceField = keyof Pattern;
export type MyPaceField = PaceField | "rate";

/** My pace while it is being edited. */
export interface MyPaceForm {
  texts: Record<MyPaceField, string>;
  /** Null while there is a problem. */
  pattern: Pattern | null;
  problem: { field: MyPaceField; message: string } | null;
  /** The phases as they were last typed, valid or not. Each rate scales these, so that rounding never adds up. */
  shape: Pattern;
}

const FASTEST = 60_000 / PATTERN_LIMITS_MS.minCycle;
const NOT_TENTHS = "Use a number in steps of 0.1, such as 4.4.";
const BAD_RATE = `Choose more than 0 and at most ${FASTEST} breaths a minute.`;

const toTenth = (value: number): number => Math.round(value * 10) / 10;

/** Reads "4.4", "4,4", " 4.40 s" or "٤٫٤". NaN for anything that isn't a number in tenths. */
export function parseTenths(typed: string): number {
  const [, sign, whole = "", tenth = ""] =
    /^(-?)(\d*)(?:\s*[.,\u066b]\s*(?:(\d)0?)?)?\s*(?:s|secs?|seconds?|bpm)?$/i.exec(
      foldDigits(typed),
    ) ?? [];
  return whole || tenth ? Number(`${sign}0${whole}.${tenth}0`) : NaN;
}

export function paceFormOf(pattern: Pattern): MyPaceForm {
  const texts = {
    ...mapPhases((field) => String(pattern[field])),
    rate: String(breathsAMinute(breathOf(pattern))),
  };
  return { texts, pattern, problem: null, shape: pattern };
}

function refuse(
  form: MyPaceForm,
  field: MyPaceField,
  message: string,
): MyPaceForm {
  return { ...form, pattern: null, problem: { field, message } };
}

/** Scales the phases together, each to the nearest tenth of a second. */
function followRate(form: MyPaceForm): MyPaceForm {
  const { shape, texts } = form;
  const rate = parseTenths(texts.rate);
  if (Number.isNaN(rate)) return refuse(form, "rate", NOT_TENTHS);
  if (rate <= 0 || rate > FASTEST) return refuse(form, "rate", BAD_RATE);

  const scale = 60_000 / rate / cycleMsOf(breathOf(shape));
  // No rate mends a phase that isn't a length, so its own problem stays.
  if (
    !Object.values(shape).every((seconds) => seconds >= 0) ||
    scale === Infinity
  )
    return followPhases(form, "rate");
  const pattern = mapPhases((field) => toTenth(shape[field] * scale));
  const broken = brokenLimit(breathOf(pattern));
  if (broken) return refuse(form, "rate", broken.message);
  const scaled = paceFormOf(pattern);
  return { ...scaled, texts: { ...scaled.texts, rate: texts.rate }, shape };
}

function secondsIn(texts: MyPaceForm["texts"], field: PaceField): number {
  const isBlankHold = field.startsWith("hold") && texts[field].trim() === "";
  return isBlankHold ? 0 : parseTenths(texts[field]);
}

function followPhases(form: MyPaceForm, edited: MyPaceField): MyPaceForm {
  const pattern = mapPhases((field) => secondsIn(form.texts, field));
  const broken = brokenLimit(breathOf(pattern));
  if (broken) {
    const [, field] = PHASE_FIELDS.find(([kind]) => kind === broken.kind) ?? [];
    const unread = field && Number.isNaN(pattern[field]);
    const message = unread ? NOT_TENTHS : broken.message;
    return refuse({ ...form, shape: pattern }, field ?? edited, message);
  }
  const set = paceFormOf(pattern);
  return { ...set, texts: { ...form.texts, rate: set.texts.rate } };
}

/** The form after one field has been typed in. That field keeps its text as typed. */
export function editPace(
  form: MyPaceForm,
  field: MyPaceField,
  text: string,
): MyPaceForm {
  const typed = { ...form, texts: { ...form.texts, [field]: text } };
  return field === "rate" ? followRate(typed) : followPhases(typed, field);
}

/** A tenth more or less, within the field's own limits. A hold steps between 0 and its shortest. */
export function stepPace(
  form: MyPaceForm,
  field: MyPaceField,
  direction: 1 | -1,
): MyPaceForm {
  const [kind] = PHASE_FIELDS.find(([, name]) => name === field) ?? [];
  const [least, most] = kind
    ? [shortestMs(kind) / 1000, PATTERN_LIMITS_MS.maxPhase / 1000]
    : [0.1, FASTEST];
  const next = toTenth((parseTenths(form.texts[field]) || 0) + direction / 10);
  const toNone = kind && isHold(kind) && direction < 0 && next < least;
  const value = toNone ? 0 : Math.min(most, Math.max(least, next));
  return editPace(form, field, String(value));
}
