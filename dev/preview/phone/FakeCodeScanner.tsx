import { useEffect, useEffectEvent, type ReactElement } from 'react';

import type { CodeScannerProps } from '../../../apps/mobile/src/platform/camera';
import { useControls } from './controlsContext';

const SCAN_INTERVAL_MS = 500;
const CAMERA_IMAGE = 'radial-gradient(circle at 35% 30%, #59637A, #2A3143 55%, #11151F)';

export function FakeCodeScanner({ onCodeScanned }: CodeScannerProps): ReactElement {
  const controls = useControls();

  const scanCode = useEffectEvent(() => {
    const { codeInView } = controls.getState();
    if (codeInView !== null) {
      onCodeScanned(codeInView);
    }
  });

  useEffect(() => {
    const timer = setInterval(() => scanCode(), SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return <div style={{ position: 'absolute', inset: 0, background: CAMERA_IMAGE }} />;
}
