import type { ReactElement } from "react";

import Section from "../common/Section";
import GuidanceRows from "./GuidanceRows";

export default function BreathingSettings(): ReactElement {
  return (
    <Section title="Breathing">
      <GuidanceRows />
    </Section>
  );
}
