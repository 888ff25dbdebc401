import { useState, type ReactElement } from "react";

import {
  BAD_MINUTES,
  parseMinutes,
  QUICK_MINUTES,
} from "@/src/lib/breathing/plan";

import Choice from "../common/Choice";
import Field from "../common/Field";
import Section from "../common/Section";

const OPTIONS = [
  ...QUICK_MINUTES.map((value) => ({ value, label: `${value} min` })),
  { value: "other", label: "Other" } as const,
];

interface Props {
  initial: number;
  /** Null while what is typed isn't a valid duration. */
  onChange(minutes: number | null): void;
}

export default function DurationPicker({
  initial,
  onChange,
}: Props): ReactElement {
  const [typed, setTyped] = useState(String(initial));
  const [other, setOther] = useState(!QUICK_MINUTES.includes(initial));
  const minutes = parseMinutes(typed);

  function enter(text: string): void {
    setTyped(text);
    onChange(parseMinutes(text));
  }

  function choose(value: number | "other"): void {
    setOther(value === "other");
    if (value !== "other") enter(String(value));
  }

  return (
    <Section title="Duration">
      <Choice
        look="chips"
        label="Duration"
        options={OPTIONS}
        value={other ? "other" : minutes}
        onChoose={choose}
      />
      {other && (
        <Field
          label="Minutes"
          value={typed}
          onChangeText={enter}
          inputMode="numeric"
          selectTextOnFocus
          hint="From 1 to 60"
          error={minutes === null ? BAD_MINUTES : null}
        />
      )}
    </Section>
  );
}
