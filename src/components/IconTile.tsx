import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../domain/tone';
import { TONE_STYLES } from '../theme/tones';
import { useColors } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** Without a tone the tile has the accent colour, which signals nothing. */
  tone?: Tone;
  size?: number;
}

const ACCENT_STYLE = { color: 'accent', tint: 'accentTint' } as const;

export function IconTile({ icon, tone, size = 40 }: IconTileProps): ReactElement {
  const colors = useColors();
  const { color, tint } = tone ? TONE_STYLES[tone] : ACCENT_STYLE;

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[tint] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
