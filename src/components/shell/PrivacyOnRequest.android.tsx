import { useEffect, useState, type ReactElement } from "react";
import { Linking } from "react-native";

import { PRIVACY } from "@/src/constants/privacy";

import PrivacySheet from "../settings/PrivacySheet";

/** Answers Health Connect's link. The policy holds nothing private, so it shows over Welcome and the lock too. */
export default function PrivacyOnRequest(): ReactElement | null {
  const [asked, setAsked] = useState(false);
  useEffect(() => {
    function open(url: string | null): void {
      if (url === PRIVACY.url) setAsked(true);
    }
    Linking.getInitialURL().then(open, () => undefined);
    const links = Linking.addEventListener("url", ({ url }) => open(url));
    return () => links.remove();
  }, []);
  return asked ? <PrivacySheet onClose={() => setAsked(false)} /> : null;
}
