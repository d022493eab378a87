import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';
import { Column } from './Column';

interface RowTextProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
}

/** The title and subtitle of a row. It takes the width that the row's icons leave. */
export function RowText({ title, subtitle, titleColor, children }: RowTextProps): ReactElement {
  return (
    <Column gap="xxs" style={styles.text}>
      <AppText variant="bodyStrong" color={titleColor}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1 },
});
