import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/ui/Typography';

export function FinderFootnote({ text }: { text: string }): ReactElement {
  return (
    <View className="min-h-8 justify-center">
      <Typography variant="detail" color="navyCaption" className="text-center">
        {text}
      </Typography>
    </View>
  );
}
