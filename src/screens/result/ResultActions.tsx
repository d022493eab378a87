import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { DISCLAIMER } from '../../domain/sources';
import type { CheckProps } from './CheckProps';

export function ResultActions(_props: CheckProps): ReactElement {
  return (
    <BottomBar>
      <AppText variant="caption" color="textSecondary" isCentered>
        {DISCLAIMER}
      </AppText>
    </BottomBar>
  );
}
