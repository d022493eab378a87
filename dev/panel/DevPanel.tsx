import { useState, type ReactElement } from 'react';
import { Modal, Pressable, View } from 'react-native';

import { Button } from '../../src/components/Button';
import { ScrollContent } from '../../src/components/ScrollContent';
import { SectionHeader } from '../../src/components/SectionHeader';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../src/theme/metrics';
import { createThemedStyles } from '../../src/theme/useTheme';
import type { DevControls } from '../devControls';
import { BillingSection } from './BillingSection';
import { FaultSection } from './FaultSection';
import { JobSection } from './JobSection';
import { PushSection } from './PushSection';
import type { ServerControls } from './serverControls';

interface DevPanelProps {
  controls: DevControls;
  server: ServerControls;
}

export function DevPanel({ controls, server }: DevPanelProps): ReactElement | null {
  const styles = useStyles();
  const [state, setState] = useState<'closed' | 'open' | 'hidden'>('closed');
  const close = (): void => setState('closed');

  if (state === 'hidden') return null;
  if (state === 'closed') {
    return (
      <Pressable
        role="button"
        aria-label="Developer controls"
        onPress={() => setState('open')}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
    );
  }
  return (
    <Modal transparent statusBarTranslucent aria-label="Developer controls" onRequestClose={close}>
      <Pressable aria-hidden onPress={close} style={styles.scrim} />
      <View style={styles.sheet}>
        <ScrollContent>
          <SectionHeader
            title="Developer controls"
            trailing={<Button variant="plain" label="Close" onPress={close} />}
          />
          <JobSection controls={controls} server={server} onFinished={close} />
          <BillingSection billing={controls.billing} />
          <PushSection push={controls.push} />
          <FaultSection server={server} />
          <Button
            variant="plain"
            label="Hide until the next launch"
            onPress={() => setState('hidden')}
          />
        </ScrollContent>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // As wide as the screen margin, so it covers no control.
  handle: {
    position: 'absolute',
    top: '55%',
    right: 0,
    width: SPACING.lg,
    height: MIN_TOUCH_SIZE * 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 4, height: 36, borderRadius: RADIUS.pill, backgroundColor: colors.controlBorder },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: { height: '80%', backgroundColor: colors.background },
}));
