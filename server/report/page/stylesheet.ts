import {readFileSync} from 'node:fs';
import path from 'node:path';

/** The second subset has the macrons of Polynesian place names. */
const FONT_SUBSETS = ['latin', 'latin-ext'];

function buildFontFace(subset: string): string {
  const fontPath = require.resolve(
    `@fontsource-variable/source-sans-3/files/source-sans-3-${subset}-wght-normal.woff2`,
  );
  return `@font-face {
  font-family: 'Source Sans 3 ${subset}';
  font-weight: 200 900;
  src: url(data:font/woff2;base64,${readFileSync(fontPath, 'base64')});
}`;
}

/** Returns the page's CSS with its fonts embedded. */
export function buildStylesheet(): string {
  return [
    readFileSync(path.join(__dirname, 'report.css'), 'utf8'),
    ...FONT_SUBSETS.map(buildFontFace),
  ].join('\n');
}
