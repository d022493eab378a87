import { useNavigation } from '@react-navigation/native';
import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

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
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);

  function handleSwipeCompleted(): void {
    removeCarrier(row.carrier);
    // The list recycles this component for another carrier.
    swipeable.current?.reset();
    isSwiping.current = false;
  }

  return (
    <GroupedItem isFirst={isFirst} isLast={isLast}>
      <Swipeable
        ref={swipeable}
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
