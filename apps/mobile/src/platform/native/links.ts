import { Linking, Platform } from 'react-native';

import type { LinksAdapter } from '../system';

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const linksAdapter: LinksAdapter = {
  openUrl,

  openDirections: ({ lat, lng }) => {
    // toFixed avoids exponent notation near the equator and the prime meridian.
    const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    return openUrl(
      Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${point}` : `geo:${point}?q=${point}`,
    );
  },
};
