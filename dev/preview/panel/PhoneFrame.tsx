import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { PHONE_PAGE_QUERY } from '../phone/launchOptions';
import type { PhoneModel } from '../phone/phoneModels';

const PAGE_MARGIN = 24;

interface PhoneFrameProps {
  model: PhoneModel;
  onLoad: (phoneWindow: Window) => void;
}

/** An iframe, so that the app's window has the phone's dimensions. */
export function PhoneFrame({ model, onLoad }: PhoneFrameProps): ReactElement {
  const availableHeight = useWindowDimensions().height - 2 * PAGE_MARGIN;
  const scale = Math.min(1, availableHeight / model.screenSize.height);

  return (
    <div className="preview-phone">
      <iframe
        title="Nearhand"
        src={PHONE_PAGE_QUERY}
        className={`is-${model.deviceInfo.kind}`}
        style={{ ...model.screenSize, borderRadius: model.cornerRadius, scale }}
        onLoad={({ currentTarget: { contentWindow } }) => contentWindow && onLoad(contentWindow)}
      />
    </div>
  );
}
