import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { showToast } from '../../components/AppToast';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { PRO_SAVED_LIMIT } from '../../domain/limits';
import { DISCLAIMER } from '../../domain/sources';
import { formatNumber } from '../../domain/text';
import { useAppDispatch } from '../../redux/hooks';
import { useSavedCarrier } from '../../redux/saved/hooks';
import { saveCarriers } from '../../redux/saved/thunks';
import { useServices } from '../../services/ServicesContext';
import { LARGE_FONT_SCALE } from '../../theme/typography';
import { useProGate } from '../paywall/useProGate';
import { useRemoveCarrier } from '../saved/useRemoveCarrier';
import type { CheckProps } from './CheckProps';

export function ResultActions({ carrier, query }: Omit<CheckProps, 'snapshot'>): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { runWithPro, openPaywall } = useProGate();
  const removeCarrier = useRemoveCarrier();
  const isSaved = useSavedCarrier(carrier.id) !== undefined;

  async function saveCarrier(): Promise<void> {
    const outcome = await dispatch(saveCarriers([{ carrier }]));
    if (outcome === 'saved') {
      haptics.playSuccess();
      showToast({
        type: 'success',
        message: 'Added to Saved',
        action: { label: 'Add note', onPress: () => navigation.navigate('Note', { carrier }) },
      });
    } else if (outcome === 'pro_required') {
      openPaywall('save', () => void saveCarrier());
    } else if (outcome === 'limit_reached') {
      showToast({
        type: 'error',
        message: `You can save up to ${formatNumber(PRO_SAVED_LIMIT)} carriers. Delete one first.`,
      });
    }
  }

  function exportPdf(): void {
    runWithPro('pdf', () => navigation.navigate('PdfPreview', { carrierId: carrier.id, query }));
  }

  return (
    <BottomBar>
      <ButtonRow>
        {isSaved ? (
          <Button
            variant="secondary"
            icon="bookmark"
            label="Saved"
            accessibilityLabel="Remove from Saved"
            onPress={() => removeCarrier(carrier)}
          />
        ) : (
          <Button
            variant="secondary"
            icon="bookmark-outline"
            label="Save"
            onPress={() => void saveCarrier()}
          />
        )}
        <Button icon="document-text-outline" label="Export PDF" onPress={exportPdf} />
      </ButtonRow>
      {/* The bar does not scroll, so at full scale it would cover half of a small screen. */}
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {DISCLAIMER}
      </AppText>
    </BottomBar>
  );
}
