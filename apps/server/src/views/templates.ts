import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { Eta } from 'eta';

const VIEWS_URL = new URL('.', import.meta.url);
const eta = new Eta({ views: fileURLToPath(VIEWS_URL), cache: true });

function readFont(weight: number): Buffer {
  const specifier = `@fontsource/inter/files/inter-latin-${weight}-normal.woff2`;
  return readFileSync(createRequire(import.meta.url).resolve(specifier));
}

export const FONT_FILES = { 'inter-400.woff2': readFont(400), 'inter-500.woff2': readFont(500) };
export const MARK_PNG = readFileSync(new URL('mark.png', VIEWS_URL));

// A browser hashes inline CSS with LF line endings, whatever the checkout uses.
export const FINDER_STYLE = readFileSync(new URL('finderPage.css', VIEWS_URL), 'utf8').replaceAll(
  '\r',
  '',
);
export const FINDER_STYLE_HASH = hash('sha256', FINDER_STYLE, 'base64');

/** `<%= %>` escapes its value. `<%~ %>` does not, and never takes a user's text. */
export function renderTemplate(name: 'finderPage' | 'signInEmail', data: object): string {
  return eta.render(name, data);
}
