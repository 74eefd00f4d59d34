import anyAscii from 'any-ascii';
import * as harfbuzz from 'harfbuzzjs';
import {
  BOLD_FONT_PATH,
  isInEmbeddedFont,
  REGULAR_FONT_PATH,
  type Typeface,
} from './fonts';

const RIGHT_TO_LEFT_WORDS =
  /[\p{scx=Arabic}\p{scx=Hebrew}]+(?:[ -][\p{scx=Arabic}\p{scx=Hebrew}]+)+/gu;
/** A character with what must share its font: its marks, its joiners, and what joins Arabic words. */
const CLUSTER =
  /(.)(?:[\p{M}\p{Join_Control}]|(?<=\p{scx=Arabic})[\u00a0\u2010])*/gu;
const REGULAR_WEIGHT = 400;
const BOLD_WEIGHT = 700;

/** Text in one font. */
export interface TextRun {
  text: string;
  /** Undefined for the embedded font. */
  fallback?: Typeface;
}

export interface FontStyle {
  size: number;
  isBold: boolean;
}

/** Only a word is laid out right to left, so a no-break space or U+2010 makes one word of several. */
function joinRightToLeftWords(text: string): string {
  return text.replace(RIGHT_TO_LEFT_WORDS, (words) =>
    words.replaceAll(' ', '\u00a0').replaceAll('-', '\u2010'),
  );
}

/** A character that no font has is replaced with Latin letters, because it would print as a box. */
export function splitIntoRuns(text: string, fallbacks: Typeface[]): TextRun[] {
  const runs: TextRun[] = [];
  for (const [cluster, base = ''] of joinRightToLeftWords(text).matchAll(
    CLUSTER,
  )) {
    const isEmbedded = isInEmbeddedFont(base);
    const fallback = isEmbedded
      ? undefined
      : fallbacks.find(({ characters }) => characters.has(base));
    const printedText = isEmbedded || fallback ? cluster : anyAscii(cluster);
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.fallback === fallback) lastRun.text += printedText;
    else runs.push({ text: printedText, fallback });
  }
  return runs;
}

interface ShapedText {
  font: harfbuzz.Font;
  /** Glyph ids and origins, in font units, with y upwards. */
  glyphs: { id: number; x: number; y: number }[];
  /** Points for each font unit. */
  scale: number;
  width: number;
}

function shapeText(
  text: string,
  { face }: Typeface,
  { size, isBold }: FontStyle,
): ShapedText {
  const font = new harfbuzz.Font(face);
  font.setVariations([
    new harfbuzz.Variation('wght', isBold ? BOLD_WEIGHT : REGULAR_WEIGHT),
  ]);
  const buffer = new harfbuzz.Buffer();
  buffer.addText(text);
  buffer.guessSegmentProperties();
  harfbuzz.shape(font, buffer);

  const glyphs: ShapedText['glyphs'] = [];
  let advance = 0;
  for (const glyph of buffer.getGlyphInfosAndPositions()) {
    const { codepoint: id, xAdvance = 0, xOffset = 0, yOffset = 0 } = glyph;
    glyphs.push({ id, x: advance + xOffset, y: yOffset });
    advance += xAdvance;
  }
  const scale = size / face.upem;
  return { font, glyphs, scale, width: advance * scale };
}

function applyEmbeddedFont(
  pdf: PDFKit.PDFDocument,
  { size, isBold }: FontStyle,
): PDFKit.PDFDocument {
  return pdf.font(isBold ? BOLD_FONT_PATH : REGULAR_FONT_PATH).fontSize(size);
}

export function measureRun(
  pdf: PDFKit.PDFDocument,
  { text, fallback }: TextRun,
  style: FontStyle,
): number {
  return fallback
    ? shapeText(text, fallback, style).width
    : applyEmbeddedFont(pdf, style).widthOfString(text);
}

/** `y` is the baseline. Fallback glyphs are drawn as outlines, because PDFKit cannot embed a variable WOFF2 font. */
export function drawRun(
  pdf: PDFKit.PDFDocument,
  { text, fallback }: TextRun,
  style: FontStyle,
  { x, y }: { x: number; y: number },
): void {
  if (!fallback) {
    applyEmbeddedFont(pdf, style).text(text, x, y, {
      lineBreak: false,
      baseline: 'alphabetic',
    });
    return;
  }

  const { font, glyphs, scale } = shapeText(text, fallback, style);
  pdf.markContent('Span', { actual: text });
  for (const glyph of glyphs) {
    const path = font.glyphToPath(glyph.id);
    if (path === '') continue;
    pdf
      .save()
      .transform(scale, 0, 0, -scale, x + glyph.x * scale, y - glyph.y * scale)
      .path(path)
      .fill()
      .restore();
  }
  pdf.endMarkedContent();
}
