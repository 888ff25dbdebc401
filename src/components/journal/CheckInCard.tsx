import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import Section from "../common/Section";
import MoodPicker from "./MoodPicker";

/** A face opens the check-in with that mood chosen, so Save is the second tap. */
export default function CheckInCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title="How do you feel?">
      <MoodPicker
        onChoose={(mood) => navigation.navigate("MoodCheckIn", { mood })}
      />
    </Section>
  );
}
