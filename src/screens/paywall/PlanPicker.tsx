import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RadioRow } from '../../components/ChoiceRows';
import { Column } from '../../components/Column';
import { joinParts } from '../../domain/text';
import type { Plan, PlanId } from '../../services/types';
import { RADIUS } from '../../theme/metrics';
import { createThemedStyles, useHasLargeText } from '../../theme/useTheme';
import { describePlan, PLAN_DETAILS } from './plans';

interface PlanPickerProps {
  plans: Plan[];
  selectedId: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedId, onSelect }: PlanPickerProps): ReactElement {
  const styles = useStyles();
  // With large text, a price beside the plan's name would break the name mid-word.
  const isPriceInline = !useHasLargeText();

  return (
    <Column role="radiogroup" aria-label="Plan" gap="sm">
      {plans.map((plan) => (
        <View key={plan.id} style={[styles.card, plan.id === selectedId && styles.selectedCard]}>
          <RadioRow
            title={joinParts([PLAN_DETAILS[plan.id].name, !isPriceInline && plan.price])}
            subtitle={describePlan(plan)}
            isChecked={plan.id === selectedId}
            onSelect={() => onSelect(plan.id)}
            trailing={isPriceInline && <AppText variant="heading">{plan.price}</AppText>}
          />
        </View>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    // The padding makes up the selected card's wider border, so selection moves nothing.
    padding: 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { padding: 0, borderWidth: 2, borderColor: colors.accent },
}));
