import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { CarrierRow } from '../../components/CarrierRow';
import { GroupedItem } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { describeSavedEntry, getSavedChips } from '../../domain/savedList';
import type { SavedRow } from '../../redux/saved/selectors';
import { useToday } from '../../redux/session/hooks';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { useRemoveCarrier } from './useRemoveCarrier';

/** Far enough that a slanted scroll does not delete a row. */
const DELETE_THRESHOLD = 120;

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function DeleteIndicator(): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.indicator}>
      <Icon name="trash-outline" color="onAccent" />
      <AppText variant="smallStrong" color="onAccent">
        Delete
      </AppText>
    </View>
  );
}

interface SavedCarrierRowProps {
  row: SavedRow;
  isFirst: boolean;
  isLast: boolean;
}

export const SavedCarrierRow = memo(function SavedCarrierRow({
  row,
  isFirst,
  isLast,
}: SavedCarrierRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const removeCarrier = useRemoveCarrier();
  const [swipeCount, setSwipeCount] = useState(0);
  const isSwiping = useRef(false);

  function handleSwipeCompleted(): void {
    removeCarrier(row.carrier);
    setSwipeCount((count) => count + 1);
    isSwiping.current = false;
  }

  return (
    <GroupedItem isFirst={isFirst} isLast={isLast}>
      <Swipeable
        // The list recycles this row for another carrier. Swipeable's `reset` would leave its tap
        // gesture enabled, which on a phone cancels the row's presses.
        key={swipeCount}
        rightThreshold={DELETE_THRESHOLD}
        overshootRight={false}
        renderRightActions={() => <DeleteIndicator />}
        onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
        onSwipeableClose={() => (isSwiping.current = false)}
        onSwipeableOpen={handleSwipeCompleted}
      >
        <CarrierRow
          carrier={row.carrier}
          chips={getSavedChips(row)}
          footer={describeSavedEntry(row, today)}
          note={row.note}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => removeCarrier(row.carrier)}
          onPress={(carrier) => {
            if (!isSwiping.current)
              navigation.navigate('Result', { carrierId: carrier.id, carrier });
          }}
        />
      </Swipeable>
    </GroupedItem>
  );
});

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.danger,
  },
}));
