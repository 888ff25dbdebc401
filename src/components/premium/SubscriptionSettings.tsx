import { mdiStarFourPointsOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useNow } from "@/src/hooks/useNow";
import { usePremium } from "@/src/hooks/usePremium";
import { useAppSelector } from "@/src/hooks/useStore";
import { entitlementStatus, GRACE_DAYS } from "@/src/lib/premium/entitlement";

import Button from "../common/Button";
import Section from "../common/Section";
import SettingRow from "../common/SettingRow";

export default function SubscriptionSettings(): ReactElement {
  const navigation = useNavigation();
  const end = useAppSelector(({ entitlement }) => entitlement.value?.expiresAt);
  const now = useNow(end ? Date.parse(end) : undefined);
  const premium = usePremium();
  const active = premium && end && entitlementStatus(end, now) === "active";

  function describe(): string {
    if (!end) return "Some rituals and sounds are locked";
    const day = new Date(end).toLocaleDateString(undefined, {
      dateStyle: "medium",
    });
    if (active) return `Active until ${day}`;
    return premium
      ? `Ended ${day}, with ${GRACE_DAYS} days' grace`
      : `Premium ended ${day}`;
  }

  return (
    <Section title="Subscription">
      <SettingRow
        icon={mdiStarFourPointsOutline}
        title={premium ? "Premium" : "Free"}
        state={describe()}
      >
        {!active && (
          <Button onPress={() => navigation.navigate("Paywall")}>
            See plans
          </Button>
        )}
      </SettingRow>
    </Section>
  );
}
