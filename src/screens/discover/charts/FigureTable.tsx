import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { joinParts } from '../../../domain/text';
import { SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';

/** Holds "No data" and "12,345" at a font scale of 1. */
const VALUE_WIDTH = 56;

interface FigureTableProps {
  /** Completes "Show" and "Hide". */
  name: string;
  columnNames: readonly string[];
  rows: readonly { label: string; detail?: string; values: readonly string[] }[];
}

/** A chart's exact values, behind a button. */
export function FigureTable({ name, columnNames, rows }: FigureTableProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const valueStyle = [styles.value, { minWidth: VALUE_WIDTH * useWindowDimensions().fontScale }];

  return (
    <View>
      <Button
        variant="plain"
        label={`${isExpanded ? 'Hide' : 'Show'} ${name}`}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        style={styles.button}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View aria-hidden style={[styles.row, styles.headerRow]}>
          {columnNames.map((columnName) => (
            <AppText key={columnName} variant="caption" color="textSecondary" style={valueStyle}>
              {columnName}
            </AppText>
          ))}
        </View>
      )}
      {isExpanded &&
        rows.map(({ label, detail, values }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={joinParts([
              label,
              ...values.map((value, index) => `${columnNames[index]}: ${value}`),
              detail,
            ])}
            style={styles.row}
          >
            <View style={styles.label}>
              <AppText variant="small">{label}</AppText>
              {detail !== undefined && (
                <AppText variant="caption" color="textSecondary">
                  {detail}
                </AppText>
              )}
            </View>
            {values.map((value, index) => (
              <AppText key={columnNames[index]} variant="smallStrong" style={valueStyle}>
                {value}
              </AppText>
            ))}
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignSelf: 'flex-start', marginLeft: -SPACING.sm, marginVertical: -SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  headerRow: { marginTop: SPACING.sm, borderTopWidth: 0 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  value: { textAlign: 'right' },
}));
