import type { ReactElement } from 'react';

import { BrandMark } from '../../components/ui/BrandMark';
import { Typography } from '../../components/ui/Typography';

export function BrandHero(): ReactElement {
  return (
    <>
      <BrandMark size={72} />
      <Typography variant="display" color="white" className="mt-3.5">
        Nearhand
      </Typography>
      <Typography
        variant="detail"
        color="navyCaption"
        maxFontSizeMultiplier={1.3}
        className="mt-1 text-center"
      >
        Your people, devices and things on one map.
      </Typography>
    </>
  );
}
