import type { ReactElement } from "react";

import ClosedNotice from "@/src/components/account/ClosedNotice";
import EntryLayout from "@/src/components/account/EntryLayout";
import EmailSignIn from "@/src/components/account/EmailSignIn";
import PasskeySignIn from "@/src/components/account/PasskeySignIn";

export function WelcomeScreen(): ReactElement {
  return (
    <EntryLayout
      title="Calmer in about a minute, with your eyes closed."
      words="Gentle pulses pace your breath. A private journal and quiet sounds are here when you want them."
      reservedHeight={580}
    >
      <ClosedNotice />
      <EmailSignIn />
      <PasskeySignIn />
    </EntryLayout>
  );
}
