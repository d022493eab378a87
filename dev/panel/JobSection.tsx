import { useState, type ReactElement } from 'react';

import { showToast } from '../../src/components/AppToast';
import { Button } from '../../src/components/Button';
import { ButtonRow } from '../../src/components/ButtonRow';
import { formatCount } from '../../src/domain/text';
import { refreshAlerts } from '../../src/redux/alerts/thunks';
import { useAppDispatch } from '../../src/redux/hooks';
import type { DevControls } from '../devControls';
import type { ServerControls } from './serverControls';

interface JobSectionProps {
  controls: DevControls;
  server: ServerControls;
  /** The result is a toast, which the sheet would cover. */
  onFinished: () => void;
}

export function JobSection({ controls, server, onFinished }: JobSectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const [runningLabel, setRunningLabel] = useState<string | null>(null);

  /** A toast stands in for the notification, and its action for a tap on it. */
  async function runRecheck(): Promise<void> {
    const { carrierCount, alertCount, pushes } = await server.runRecheck();
    const sentPush = pushes.at(-1);
    if (sentPush === undefined) {
      await dispatch(refreshAlerts());
      showToast({
        message: `Re-checked ${formatCount(carrierCount, 'carrier')}: ${formatCount(alertCount, 'new alert')}, no push`,
      });
      return;
    }
    const { alertId, carrierId } = sentPush.data;
    const target = alertId && carrierId ? { alertId, carrierId } : null;
    controls.push.receive();
    showToast({
      message: `${sentPush.title}\n${sentPush.body}`,
      action: { label: 'Open', onPress: () => controls.push.open(target) },
    });
  }

  async function runBackgroundTask(): Promise<void> {
    const hasSucceeded = await controls.runBackgroundTask();
    showToast({ message: `Background task ${hasSucceeded ? 'succeeded' : 'failed'}` });
  }

  const jobs = [
    { label: 'Run the re-check', run: runRecheck },
    { label: 'Run the background task', run: runBackgroundTask },
  ];

  return (
    <ButtonRow>
      {jobs.map(({ label, run }) => (
        <Button
          key={label}
          label={label}
          isLoading={label === runningLabel}
          onPress={() => {
            setRunningLabel(label);
            run()
              .catch((error) => showToast({ type: 'error', message: String(error) }))
              .finally(onFinished);
          }}
        />
      ))}
    </ButtonRow>
  );
}
