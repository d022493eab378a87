import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '../theme/useTheme';

/** A magnifier over double yellow lines. Use it only on the brand colour. */
export function BrandMark({ size = 32 }: { size?: number }): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32" fill="none">
        <Circle cx={15} cy={10} r={7} stroke={colors.onBrand} strokeWidth={3} />
        <Path
          d="M20.3 15.3 24.5 19.5"
          stroke={colors.onBrand}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path
          d="M3 25h26M3 30h26"
          stroke={colors.brandYellow}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
