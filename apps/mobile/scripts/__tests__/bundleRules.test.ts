import { listRuleViolations } from '../bundleRules';

const VALID_BUNDLE = {
  sizeBytes: 7_999_999,
  sourcePaths: [
    '/apps/mobile/index.tsx',
    '/node_modules/library/dev/index.js',
    '/node_modules/@expo-google-fonts/inter/Inter_400Regular.ttf',
    '/node_modules/@expo-google-fonts/inter/Inter_500Medium.ttf',
    '/node_modules/@expo/vector-icons/Ionicons.ttf',
  ],
};

it('accepts a bundle at every limit', () => {
  expect(listRuleViolations(VALID_BUNDLE)).toEqual([]);
});

it('rejects a bundle of 8 MB', () => {
  expect(listRuleViolations({ ...VALID_BUNDLE, sizeBytes: 8_000_000 })).toHaveLength(1);
});

it('rejects a bundle without the production entry', () => {
  expect(listRuleViolations({ ...VALID_BUNDLE, sourcePaths: [] })).toHaveLength(1);
});

it.each([
  '/dev/fakePush.ts',
  '/node_modules/@expo-google-fonts/inter/Inter_700Bold.ttf',
  '/node_modules/@expo/vector-icons/Feather.ttf',
])('names the excess file %s', (path) => {
  const bundle = { ...VALID_BUNDLE, sourcePaths: [...VALID_BUNDLE.sourcePaths, path] };

  expect(listRuleViolations(bundle)).toEqual([expect.stringContaining(path)]);
});
