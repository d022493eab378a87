import { useState, type ReactElement } from 'react';

import { SectionHeader } from '../../src/components/SectionHeader';
import { refreshPushRegistration } from '../../src/redux/device/thunks';
import { useAppDispatch } from '../../src/redux/hooks';
import type { FakePushOptions, PushControls } from '../push.fake';
import { OptionPicker } from './OptionPicker';

export function PushSection({ push }: { push: PushControls }): ReactElement {
  const dispatch = useAppDispatch();
  const [options, setOptions] = useState(push.getOptions);

  function changeOptions(changedOptions: Partial<FakePushOptions>): void {
    push.setOptions(changedOptions);
    setOptions(push.getOptions());
    // On a phone, the return from the system settings triggers this refresh.
    void dispatch(refreshPushRegistration());
  }

  return (
    <>
      <SectionHeader title="Notifications" />
      <OptionPicker
        label="Permission"
        values={['undetermined', 'granted', 'denied'] as const}
        selectedValue={options.permission}
        onSelect={(permission) => changeOptions({ permission })}
      />
      <OptionPicker
        label="Answer to the permission prompt"
        values={['granted', 'denied'] as const}
        selectedValue={options.promptAnswer}
        onSelect={(promptAnswer) => changeOptions({ promptAnswer })}
      />
    </>
  );
}
