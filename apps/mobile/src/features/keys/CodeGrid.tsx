import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/ui/Typography';
import { splitIntoGroups } from '../../lib/format';

/** Shows a recovery key or an approval code in rows of four groups. */
export function CodeGrid({ code }: { code: string }): ReactElement {
  return (
    <View
      accessible
      className="flex-row flex-wrap gap-y-2 self-stretch rounded-card bg-navy-inset px-1 py-3.5"
    >
      {splitIntoGroups(code).map((group, index) => (
        <Typography
          key={index}
          variant="heading"
          color="white"
          maxFontSizeMultiplier={1.15}
          className="w-1/4 text-center tracking-[1px]"
        >
          {group}
        </Typography>
      ))}
    </View>
  );
}
