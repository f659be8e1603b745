import type { ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { splitIntoGroups } from '../../lib/format';

export function SafetyAdvice({ beaconId }: { beaconId: string }): ReactElement {
  return (
    <RowGroup
      title="What to do next"
      footnote={`Serial number: ${splitIntoGroups(beaconId.toUpperCase()).join(' ')}`}
    >
      <Row
        icon="shield-checkmark-outline"
        title="If you feel unsafe"
        subtitle="Go to a public place and call the police. Don't go home first."
      />
      <Row
        icon="search-outline"
        title="Look for it"
        subtitle="Check pockets, bags and your car. It may be in something you borrowed."
      />
      <Row
        icon="battery-dead-outline"
        title="Stop it"
        subtitle="Photograph it, then take out its battery. Its owner may notice that it stops."
      />
    </RowGroup>
  );
}
