import { useState, type ReactElement } from 'react';

import { Button } from '../../src/components/Button';
import { ButtonRow } from '../../src/components/ButtonRow';
import { SectionHeader } from '../../src/components/SectionHeader';
import { useProStatus } from '../../src/redux/pro/hooks';
import type { BillingControls, FakeBillingOptions } from '../billing.fake';
import { OptionPicker } from './OptionPicker';

export function BillingSection({ billing }: { billing: BillingControls }): ReactElement {
  const { kind } = useProStatus();
  const [options, setOptions] = useState(billing.getOptions);

  function changeOptions(changedOptions: Partial<FakeBillingOptions>): void {
    billing.setOptions(changedOptions);
    setOptions(billing.getOptions());
  }

  return (
    <>
      <SectionHeader title="Billing" trailing={`Plan status: ${kind}`} />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Grant Pro"
          onPress={() => void billing.grant('yearly')}
        />
        <Button variant="secondary" label="Expire Pro" onPress={() => void billing.expire()} />
        <Button
          variant="secondary"
          label="Expire on the server only"
          onPress={() => void billing.expireOnServer()}
        />
      </ButtonRow>
      <OptionPicker
        label="Purchase outcome"
        values={['grant', 'pending', 'fail', 'cancel'] as const}
        selectedValue={options.purchaseOutcome}
        onSelect={(purchaseOutcome) => changeOptions({ purchaseOutcome })}
      />
      <OptionPicker
        label="Restore outcome"
        values={['lifetime', 'nothing', 'fail'] as const}
        selectedValue={options.restoreOutcome}
        onSelect={(restoreOutcome) => changeOptions({ restoreOutcome })}
      />
      <OptionPicker
        label="Store"
        values={['available', 'unavailable']}
        selectedValue={options.isStoreAvailable ? 'available' : 'unavailable'}
        onSelect={(value) => changeOptions({ isStoreAvailable: value === 'available' })}
      />
    </>
  );
}
