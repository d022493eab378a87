import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Column } from './Column';
import { RowContainer } from './RowContainer';

interface DetailRowProps {
  label: string;
  value: string;
  /** For registration and company numbers. */
  isMonospace?: boolean;
}

/** A labelled fact in a `GroupedList`. The value can be selected and copied. */
export function DetailRow({ label, value, isMonospace = false }: DetailRowProps): ReactElement {
  return (
    <RowContainer>
      <Column accessible gap="xxs" style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText selectable variant={isMonospace ? 'mono' : 'body'}>
          {value}
        </AppText>
      </Column>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
