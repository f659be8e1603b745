const MAX_BUNDLE_BYTES = 8_000_000;
const MAX_TEXT_FONT_COUNT = 2;
const MAX_ICON_FONT_COUNT = 1;

export interface BundleContents {
  sizeBytes: number;
  /** As in the source map: from the repository root, with a leading slash. Assets are included. */
  sourcePaths: string[];
}

function isIconFont(fontPath: string): boolean {
  return fontPath.includes('vector-icons');
}

/** Returns one message for each rule that the bundle breaks. */
export function listRuleViolations({ sizeBytes, sourcePaths }: BundleContents): string[] {
  const fontPaths = sourcePaths.filter((path) => /\.(ttf|otf)$/.test(path));
  const fileLimits = [
    { kind: 'dev/', maxCount: 0, paths: sourcePaths.filter((path) => path.startsWith('/dev/')) },
    { kind: 'icon font', maxCount: MAX_ICON_FONT_COUNT, paths: fontPaths.filter(isIconFont) },
    {
      kind: 'text font',
      maxCount: MAX_TEXT_FONT_COUNT,
      paths: fontPaths.filter((path) => !isIconFont(path)),
    },
  ];

  const violations = fileLimits
    .filter(({ paths, maxCount }) => paths.length > maxCount)
    .map(({ kind, maxCount, paths }) => `More than ${maxCount} ${kind} files: ${paths.join(', ')}`);
  if (sizeBytes >= MAX_BUNDLE_BYTES) {
    violations.push(`sizeBytes ${sizeBytes} is not below ${MAX_BUNDLE_BYTES}.`);
  }
  // Guards the dev/ rule against a change in the format of the paths.
  if (!sourcePaths.includes('/apps/mobile/index.tsx')) {
    violations.push('sourcePaths does not include the production entry.');
  }
  return violations;
}
