import type { Config } from 'tailwindcss';

import appConfig from '../../apps/mobile/tailwind.config';

export default {
  ...appConfig,
  content: ['../../apps/mobile/src/**/*.{ts,tsx}'],
  // With 'media', NativeWind throws in a development build for the web. The app's colours follow
  // the system through CSS variables, and it uses no `dark:` variant.
  darkMode: 'class',
} satisfies Config;
