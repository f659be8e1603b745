import { getBeaconId, getContactUrl, isEmailAddress } from '@nearhand/core';

import type { AppContext } from '../../context';
import { FINDER_STYLE, renderTemplate } from '../../views/templates';
import { listItemsByBeaconId } from '../items/itemRepository';

/** The page for an unknown serial is identical to the page for an item that is not lost. */
export async function renderFinderPage({ db }: AppContext, serial: string): Promise<string> {
  const [item] = await listItemsByBeaconId(db, [getBeaconId(serial)]);
  const lostItem = item?.lostMode && {
    name: item.name,
    message: item.lostMode.message,
    contact: item.lostMode.contact,
    contactUrl: getContactUrl(item.lostMode.contact),
    isEmailContact: isEmailAddress(item.lostMode.contact),
  };

  return renderTemplate('finderPage', { style: FINDER_STYLE, lostItem });
}

export function renderErrorPage(errorMessage: string): string {
  return renderTemplate('finderPage', { style: FINDER_STYLE, errorMessage });
}
