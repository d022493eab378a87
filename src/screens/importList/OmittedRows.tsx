import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { showToast } from '../../components/AppToast';
import { Button } from '../../components/Button';
import type { ReviewRow } from '../../domain/importReview';
import { buildOmittedRowsCsv } from '../../domain/reports/csvReports';
import { formatCount } from '../../domain/text';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/metrics';

/** These are the contractors to chase before an audit, and nothing else keeps a list of them. */
export function OmittedRows({ rows }: { rows: ReviewRow[] }): ReactElement {
  const { clock, documents } = useServices();

  async function shareRows(): Promise<void> {
    try {
      await documents.shareCsv(buildOmittedRowsCsv(rows, clock.now()));
    } catch {
      showToast({ type: 'error', message: 'Couldn’t share the list. Try again.' });
    }
  }

  return (
    <View style={styles.row}>
      <AppText variant="small" color="textSecondary">
        {formatCount(rows.length, 'row')} won’t be saved
      </AppText>
      <Button
        variant="plain"
        icon="share-outline"
        label="Share"
        accessibilityLabel="Share the rows that won’t be saved"
        onPress={() => void shareRows()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.sm,
  },
});
