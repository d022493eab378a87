import { useEffect, useState, type ReactElement } from 'react';

import { Banner } from '../../src/components/Banner';
import { SectionHeader } from '../../src/components/SectionHeader';
import { OptionPicker } from './OptionPicker';
import { FAULTS, type Faults, type ServerControls } from './serverControls';

export function FaultSection({ server }: { server: ServerControls }): ReactElement {
  const [faults, setFaults] = useState<Faults | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    server.getFaults().then(setFaults, setError);
  }, [server]);

  function changeFaults(newFaults: Faults): void {
    setError(null);
    server.setFaults(newFaults).then(setFaults, setError);
  }

  return (
    <>
      <SectionHeader title="Server faults" />
      {error && <Banner tone="danger" message={`/dev/faults failed: ${error.message}`} />}
      {faults && (
        <>
          <OptionPicker
            label="API"
            values={FAULTS}
            selectedValue={faults.api}
            onSelect={(api) => changeFaults({ ...faults, api })}
          />
          <OptionPicker
            label="Companies House"
            values={FAULTS}
            selectedValue={faults.companiesHouse}
            onSelect={(companiesHouse) => changeFaults({ ...faults, companiesHouse })}
          />
        </>
      )}
    </>
  );
}
