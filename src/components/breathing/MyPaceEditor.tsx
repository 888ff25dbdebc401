import { useEffect, useState, type ReactElement } from "react";

import {
  editPace,
  paceFormOf,
  stepPace,
  type MyPaceField,
} from "@/src/lib/breathing/myPaceForm";

import Stepper from "./Stepper";
import { useBreathingSettings } from "./useBreathingSettings";
import { useTypedSetting } from "./useTypedSetting";

const LABELS: [MyPaceField, string][] = [
  ["inhaleS", "Inhale seconds"],
  ["hold1S", "Hold seconds"],
  ["exhaleS", "Exhale seconds"],
  ["hold2S", "Rest seconds"],
  ["rate", "Breaths a minute"],
];

/** `onValid` is told whether what is shown can be played. */
export default function MyPaceEditor({
  onValid,
}: {
  onValid(valid: boolean): void;
}): ReactElement[] {
  const [settings, change] = useBreathingSettings();
  const setting = useTypedSetting(settings.myPace, (myPace) =>
    change({ myPace }),
  );
  const [form, setForm] = useState(() => paceFormOf(settings.myPace));

  const valid = form.pattern !== null;
  useEffect(() => {
    onValid(valid);
    return () => onValid(true);
  }, [valid, onValid]);

  function type(field: MyPaceField, text: string): void {
    const next = editPace(form, field, text);
    setForm(next);
    setting.typed(form.texts[field], text, next.pattern);
  }

  function step(field: MyPaceField, direction: 1 | -1): void {
    const next = stepPace(form, field, direction);
    setForm(next);
    if (next.pattern) setting.settle(next.pattern);
  }

  return LABELS.map(([field, label]) => (
    <Stepper
      key={field}
      label={label}
      value={form.texts[field]}
      error={form.problem?.field === field ? form.problem.message : null}
      onChangeText={(text) => type(field, text)}
      onBlur={() => setting.settle()}
      onStep={(direction) => step(field, direction)}
    />
  ));
}
