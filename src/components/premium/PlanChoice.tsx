import { mdiRadioboxBlank, mdiRadioboxMarked } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, useTheme } from "react-native-paper";

import type { Plan } from "@/src/services/premium/billingService";
import { layout } from "@/src/ui/styles/layout";

import Checkable from "../common/Checkable";
import MutedText from "../common/MutedText";

interface Props {
  plans: Plan[];
  chosen: Plan | undefined;
  onChoose(plan: Plan): void;
}

export default function PlanChoice({
  plans,
  chosen,
  onChoose,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {plans.map((plan) => {
        const checked = plan === chosen;
        return (
          <Checkable
            key={plan.id}
            label={`${plan.name}, ${plan.price}. ${plan.description}`}
            checked={checked}
            onPress={() => onChoose(plan)}
            style={[
              styles.plan,
              { borderColor: checked ? colors.primary : colors.outlineVariant },
              checked && { backgroundColor: colors.elevation.level2 },
            ]}
          >
            <View style={styles.row}>
              <Icon
                source={checked ? mdiRadioboxMarked : mdiRadioboxBlank}
                size={24}
                color={checked ? colors.primary : colors.onSurfaceVariant}
              />
              <View style={layout.fill}>
                <Text variant="titleMedium">{plan.name}</Text>
                <Text variant="bodyLarge" style={{ color: colors.primary }}>
                  {plan.price}
                </Text>
                <MutedText>{plan.description}</MutedText>
              </View>
            </View>
          </Checkable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: 12 },
  plan: { borderRadius: 12, borderWidth: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: 16 },
});
