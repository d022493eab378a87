import type { ReactElement, ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useColors } from '../theme/useTheme';

/** A date such as "4 Mar 2029", or a postcode. */
const UNBREAKABLE_PATTERN = /\b(\d{1,2} [A-Z][a-z]{2} \d{4}|[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2})\b/g;

function insertNoBreakSpaces(children: ReactNode): ReactNode {
  if (Array.isArray(children)) return children.map(insertNoBreakSpaces);
  if (typeof children !== 'string') return children;
  return children.replace(UNBREAKABLE_PATTERN, (match) => match.replaceAll(' ', '\u00A0'));
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    >
      {/* Selectable text is copied, so it must stay as it is. */}
      {textProps.selectable ? children : insertNoBreakSpaces(children)}
    </Text>
  );
}
