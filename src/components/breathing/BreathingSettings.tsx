import type { ReactElement } from "react";

import GuidanceRows from "./GuidanceRows";
import Section from "../common/Section";

export default function BreathingSettings(): ReactElement {
  return (
    <Section title="Breathing">
      <GuidanceRows />
    </Section>
  );
}
