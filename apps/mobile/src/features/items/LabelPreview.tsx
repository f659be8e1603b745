import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { BrandMark } from '../../components/ui/BrandMark';
import { Typography } from '../../components/ui/Typography';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { LABEL_INSTRUCTION, LABEL_TITLE, renderQrCode } from './itemLabel';

export function LabelPreview({ finderUrl }: { finderUrl: string }): ReactElement {
  const qrSize = useIsShortScreen() ? 176 : 232;

  return (
    <View
      accessible
      role="img"
      aria-label="QR label"
      className="items-center self-center rounded-panel border border-divider bg-white px-6 py-5"
    >
      <Typography variant="title" color="navy">
        {LABEL_TITLE}
      </Typography>
      <SvgXml xml={renderQrCode(finderUrl)} width={qrSize} height={qrSize} />
      <View className="flex-row items-center gap-2">
        <BrandMark size={20} />
        <Typography variant="detail" color="navy" className="shrink">
          {LABEL_INSTRUCTION}
        </Typography>
      </View>
    </View>
  );
}
