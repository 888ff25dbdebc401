import { useState, type ReactElement } from "react";

import ClosedNotice from "@/src/components/account/ClosedNotice";
import CodeForm from "@/src/components/account/CodeForm";
import EmailForm from "@/src/components/account/EmailForm";
import EntryLayout from "@/src/components/account/EntryLayout";
import PasskeySignIn from "@/src/components/account/PasskeySignIn";
import { useCodeRequest } from "@/src/components/account/useCodeRequest";
import Button from "@/src/components/common/Button";
import { hasMotor } from "@/src/services/breathing/hapticSupport";

import { lazyScreen } from "../navigation/lazyScreen";

const PrivacySheet = lazyScreen("PrivacySheet");

/** Two steps: the address or a passkey, and then the code. */
export function WelcomeScreen(): ReactElement {
  const request = useCodeRequest();
  const [reading, setReading] = useState(false);

  if (request.address !== null) {
    return (
      <EntryLayout title="Enter your code">
        <CodeForm address={request.address} request={request} />
      </EntryLayout>
    );
  }
  const cue = hasMotor() ? "Gentle pulses" : "Soft tones";
  return (
    <EntryLayout
      title="Calmer in about a minute, with your eyes closed."
      words={`${cue} pace your breath. A private journal and quiet sounds are here when you want them.`}
    >
      <ClosedNotice />
      <EmailForm request={request} />
      <PasskeySignIn onStart={request.clearError}>
        <Button mode="text" onPress={() => setReading(true)}>
          Privacy
        </Button>
      </PasskeySignIn>
      {reading && <PrivacySheet onClose={() => setReading(false)} />}
    </EntryLayout>
  );
}
