import { QrCode } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';

import { updatePanel, usePanelStore } from '../device/panelStore';
import { getQrCodeInView, loadCheckpoints } from '../device/qrCodes';
import { Section, Select } from './controls';

export function CameraSection(): ReactElement {
  const state = usePanelStore();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const qrCode = getQrCodeInView(state);

  function reloadCheckpoints(): void {
    loadCheckpoints().then(
      () => setHasLoadFailed(false),
      () => setHasLoadFailed(true),
    );
  }

  useEffect(reloadCheckpoints, []);

  return (
    <Section icon={QrCode} title="QR scanner">
      <Select
        label="Code in view"
        value={state.qrSelection}
        options={[
          { value: 'nearest', label: 'Nearest checkpoint' },
          { value: 'none', label: 'None' },
          { value: 'text', label: 'Other text' },
          ...state.checkpoints.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        onChange={qrSelection => updatePanel({ qrSelection })}
      />
      {state.qrSelection === 'text' && (
        <label className="field">
          Code text
          <input
            type="text"
            value={state.qrText}
            onChange={event => updatePanel({ qrText: event.target.value })}
          />
        </label>
      )}
      <p>{qrCode ? `The camera sees “${qrCode.label}”.` : 'The camera sees no code.'}</p>
      {hasLoadFailed && (
        <p className="warning">
          The checkpoints did not load. Check that the API is running and that the demo admin can
          sign in.
        </p>
      )}
      <button onClick={reloadCheckpoints}>Reload checkpoints</button>
    </Section>
  );
}
