import { memo, type ReactElement } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';

import type { Carrier } from '../api/types';
import { NATION_DETAILS } from '../domain/nations';
import type { Chip } from '../domain/tone';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { RegistrationLine } from './RegistrationLine';
import { RowContainer } from './RowContainer';
import { ToneChipList } from './ToneChip';

/** A third chip rarely fits on the line. The first two include the worst finding. */
const MAX_CHIP_COUNT = 2;

function limitChips(chips: readonly Chip[]): { chips: readonly Chip[]; omittedCount: number } {
  const visibleChips = chips.filter(
    ({ tone }, index) => index < MAX_CHIP_COUNT || tone === 'danger',
  );
  return { chips: visibleChips, omittedCount: chips.length - visibleChips.length };
}

interface CarrierRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  carrier: Carrier;
  chips: readonly Chip[];
  /** A line of small text beneath the chips. */
  footer?: string;
  /** The user's own note. Result shows it whole. */
  note?: string;
  onPress: (carrier: Carrier) => void;
}

export const CarrierRow = memo(function CarrierRow({
  carrier,
  chips,
  footer,
  note = '',
  onPress,
  ...accessibilityProps
}: CarrierRowProps): ReactElement {
  return (
    <RowContainer onPress={() => onPress(carrier)} {...accessibilityProps}>
      <Column gap="xxs" style={styles.text}>
        <AppText variant="bodyStrong">{carrier.name}</AppText>
        {carrier.tradingName !== null && (
          <AppText variant="small" color="textSecondary">
            Trading as {carrier.tradingName}
          </AppText>
        )}
        <RegistrationLine
          regNumber={carrier.regNumber}
          details={[NATION_DETAILS[carrier.nation].shortName, carrier.postcode]}
        />
        <Column gap="xs" style={styles.status}>
          <ToneChipList {...limitChips(chips)} />
          {footer !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {footer}
            </AppText>
          )}
          {note !== '' && (
            <AppText variant="small" numberOfLines={2}>
              <Icon name="create-outline" size={14} color="textSecondary" /> {note}
            </AppText>
          )}
        </Column>
      </Column>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </RowContainer>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1 },
  status: { marginTop: SPACING.xs },
});
