import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import * as harfbuzz from 'harfbuzzjs';
import decompressWoff2 from 'woff2-encoder/decompress';

const require = createRequire(import.meta.url);

// PDFKit's built-in fonts lack letters such as Ł and Ș.
export const REGULAR_FONT_PATH =
  require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
export const BOLD_FONT_PATH =
  require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf');

/** In order of preference. Each is the package `@fontsource-variable/noto-sans-<family>`. */
const FALLBACK_FAMILIES = [
  'sc',
  'tc',
  'jp',
  'kr',
  'arabic',
  'bengali',
  'devanagari',
  'ethiopic',
  'gujarati',
  'gurmukhi',
  'kannada',
  'khmer',
  'malayalam',
  'myanmar',
  'oriya',
  'sinhala',
  'tamil',
  'telugu',
  'thai',
];

export interface Typeface {
  face: harfbuzz.Face;
  characters: ReadonlySet<string>;
}

function parseTypeface(bytes: Uint8Array): Typeface {
  const face = new harfbuzz.Face(new harfbuzz.Blob(bytes));
  const characters = Array.from(face.collectUnicodes(), (codePoint) =>
    String.fromCodePoint(codePoint),
  );
  return { face, characters: new Set(characters) };
}

const EMBEDDED_TYPEFACES = [REGULAR_FONT_PATH, BOLD_FONT_PATH].map((path) =>
  parseTypeface(readFileSync(path)),
);

/** DejaVu's Arabic lacks letters of Urdu, and letters join only within one font, so none of it is used. */
export function isInEmbeddedFont(character: string): boolean {
  return (
    !/\p{sc=Arabic}|\u0640/u.test(character) &&
    EMBEDDED_TYPEFACES.every(({ characters }) => characters.has(character))
  );
}

/** `unicodeRange` is in the CSS form, such as `U+0B82-0BFA,U+20B9`. */
function toCharacterClass(unicodeRange: string): RegExp {
  const ranges = unicodeRange
    .replace(/[\da-f]+/gi, '\\u{$&}')
    .replace(/U\+|,/g, '');
  return new RegExp(`[${ranges}]`, 'u');
}

/** Fontsource splits a family into files by Unicode range. */
function listSubsetPaths(family: string, text: string): string[] {
  const packageName = `@fontsource-variable/noto-sans-${family}`;
  const rangesBySubset: Record<string, string> = require(
    `${packageName}/unicode.json`,
  );
  return Object.entries(rangesBySubset)
    .filter(([, range]) => toCharacterClass(range).test(text))
    .map(([subset]) => subset.replace(/[[\]]/g, ''))
    .map((subset) =>
      require.resolve(
        `${packageName}/files/noto-sans-${family}-${subset}-wght-normal.woff2`,
      ),
    );
}

/** The typefaces for the characters of `text` that the embedded font lacks, in order of preference. */
export async function loadFallbackTypefaces(text: string): Promise<Typeface[]> {
  const missingCharacters = [...new Set(text.normalize())]
    .filter((character) => !isInEmbeddedFont(character))
    .join('');
  if (missingCharacters === '') return [];

  const typefaces: Typeface[] = [];
  for (const family of FALLBACK_FAMILIES) {
    for (const path of listSubsetPaths(family, missingCharacters))
      typefaces.push(
        parseTypeface(await decompressWoff2(await readFile(path))),
      );
  }
  return typefaces;
}
