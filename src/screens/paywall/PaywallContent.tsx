import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { SlowNotice } from '../../components/SlowNotice';
import type { PaywallReason } from '../../domain/pro';
import { useAppDispatch } from '../../redux/hooks';
import { usePlans, useProStatus } from '../../redux/pro/hooks';
import { trackEvent } from '../../redux/usage/thunks';
import type { PlanId } from '../../services/types';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { LegalLinks } from './LegalLinks';
import { PaywallHeader } from './PaywallHeader';
import { PlanPicker } from './PlanPicker';
import { PLAN_DETAILS } from './plans';
import { StoreUnavailable } from './StoreUnavailable';
import { usePurchase } from './usePurchase';

interface PaywallContentProps {
  reason: PaywallReason;
  /** Called by the close button, and once Pro is active. A tab omits it. */
  onClose?: () => void;
}

/** A whole screen, which a tab can render in place of its Pro content. */
export function PaywallContent({ reason, onClose }: PaywallContentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const proStatus = useProStatus();
  const { status, plans, retry } = usePlans();
  const { activeOperation, notice, purchase, restore } = usePurchase(onClose);
  const [selectedId, setSelectedId] = useState<PlanId>('yearly');
  const plan = plans.find(({ id }) => id === selectedId) ?? plans[0];

  useFocusEffect(useCallback(() => dispatch(trackEvent('paywall_viewed')), [dispatch]));

  return (
    <Screen>
      <ScrollView bounces={false}>
        <PaywallHeader reason={reason} />
        <Column style={styles.body}>
          {proStatus.kind === 'ended' && (
            <Banner message="Your Pro plan has ended. Your saved carriers are still here." />
          )}
          {status === 'loading' && <SlowNotice />}
          {status === 'loading' && <SkeletonList label="Loading plans" />}
          {plan && <PlanPicker plans={plans} selectedId={plan.id} onSelect={setSelectedId} />}
          {!plan && status !== 'loading' && (
            <StoreUnavailable onRetry={status === 'failed' ? retry : undefined} />
          )}
          {plan && <LegalLinks />}
        </Column>
      </ScrollView>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      {onClose && (
        <View style={[styles.closeButton, { top: insets.top + SPACING.md }]}>
          <IconButton
            icon="close"
            label="Close"
            variant="plain"
            color="onBrand"
            onPress={onClose}
          />
        </View>
      )}
      <BottomBar>
        {notice && <Banner {...notice} />}
        <View>
          {plan && (
            <Button
              label={`Purchase · ${plan.price} ${PLAN_DETAILS[plan.id].period}`}
              isLoading={activeOperation === 'purchase'}
              isDisabled={activeOperation === 'restore'}
              onPress={() => purchase(plan.id)}
            />
          )}
          <Button
            variant="plain"
            label="Restore"
            isLoading={activeOperation === 'restore'}
            isDisabled={activeOperation === 'purchase'}
            onPress={restore}
          />
          {plan && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {PLAN_DETAILS[plan.id].terms}
            </AppText>
          )}
        </View>
      </BottomBar>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  closeButton: {
    position: 'absolute',
    right: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
  // Keeps the light status bar icons readable once the header has scrolled away.
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: colors.brand,
  },
}));
