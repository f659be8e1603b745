import { useState, type ReactElement } from 'react';

import { UNREGISTERED_TAG_SERIAL } from '../../seed/sampleItems';
import { useControls, usePhoneState } from '../phone/controlsContext';
import { SwitchRow } from './SwitchRow';

export function CameraCodeRow(): ReactElement {
  const { setState } = useControls();
  const { codeInView } = usePhoneState();
  const [codeText, setCodeText] = useState(codeInView ?? UNREGISTERED_TAG_SERIAL);
  const isInView = codeInView !== null;

  return (
    <>
      <label className="panel-row">
        QR code
        <input
          type="text"
          value={codeText}
          disabled={isInView}
          onChange={(event) => setCodeText(event.target.value)}
        />
      </label>
      <SwitchRow
        label="Show it to the camera"
        isOn={isInView}
        onChange={(isOn) => setState({ codeInView: isOn ? codeText : null })}
      />
    </>
  );
}
