import { mdiRadioboxBlank, mdiRadioboxMarked } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple, useTheme } from "react-native-paper";

import type { Plan } from "@/src/services/billing/billingService";
import { spaceActivates } from "@/src/ui/keyboard";
import { layout } from "@/src/ui/styles/layout";

import Quiet from "../common/Quiet";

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
        const choose = (): void => onChoose(plan);
        return (
          <TouchableRipple
            key={plan.id}
            role="radio"
            aria-checked={checked}
            aria-label={`${plan.name}, ${plan.price}. ${plan.description}`}
            borderless
            onPress={choose}
            {...spaceActivates(choose)}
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
                <Quiet>{plan.description}</Quiet>
              </View>
            </View>
          </TouchableRipple>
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
