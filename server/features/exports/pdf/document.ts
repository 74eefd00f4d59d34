import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import anyAscii from 'any-ascii';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

export const MARGIN = 32;
const FOOTER_HEIGHT = 22;

export const COLOURS = {
  text: '#111827',
  muted: '#4b5563',
  border: '#d1d5db',
  inset: '#f3f4f6',
  primary: '#2563eb',
  success: '#047857',
  warning: '#b45309',
  danger: '#b91c1c',
  accent: '#6d28d9',
};

// PDFKit's built-in fonts lack letters such as Ł and Ș.
const { resolve } = createRequire(import.meta.url);
const REGULAR_FONT = resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
const BOLD_FONT = resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf');
const UNSUPPORTED_SCRIPTS =
  /(?:[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Armenian}\p{sc=Georgian}\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Common}\p{sc=Inherited}]|[\u3000-\u30ff])+/gu;
const RIGHT_TO_LEFT_WORDS =
  /[\p{scx=Arabic}\p{scx=Hebrew}]+(?: [\p{scx=Arabic}\p{scx=Hebrew}]+)+/gu;

export interface TextBlock {
  text: string;
  size?: number;
  isBold?: boolean;
  colour?: string;
  spaceAbove?: number;
}

interface Box {
  x: number;
  y: number;
  width: number;
}

export function createPdf(
  title: string,
  layout: 'portrait' | 'landscape',
): Pdf {
  // With no margin of its own, PDFKit adds no page by itself: the layouts paginate.
  return new PDFDocument({
    size: 'A4',
    layout,
    margin: 0,
    font: REGULAR_FONT,
    lang: 'en-GB',
    bufferPages: true,
    info: { Title: title, Creator: 'Rotaloom' },
  });
}

export function getContentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * MARGIN;
}

export function getContentBottom(pdf: Pdf): number {
  return pdf.page.height - MARGIN - FOOTER_HEIGHT;
}

function applyStyle(
  pdf: Pdf,
  { size = 9, isBold, colour = COLOURS.text }: TextBlock,
): Pdf {
  return pdf
    .font(isBold ? BOLD_FONT : REGULAR_FONT)
    .fontSize(size)
    .fillColor(colour);
}

/** Letters that the font lacks would print as boxes, and PDFKit lays out right to left only within a word. */
function toPrintableText({ text }: TextBlock): string {
  return text
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .replace(UNSUPPORTED_SCRIPTS, (word) =>
      anyAscii(word).replace(/^./, (letter) => letter.toUpperCase()),
    )
    .replace(RIGHT_TO_LEFT_WORDS, (words) => words.replaceAll(' ', '\u00a0'));
}

export function measureBlocks(
  pdf: Pdf,
  blocks: TextBlock[],
  width: number,
): number {
  let height = 0;
  for (const block of blocks)
    height +=
      (block.spaceAbove ?? 0) +
      applyStyle(pdf, block).heightOfString(toPrintableText(block), { width });
  return height;
}

/** Stacks `blocks` from the top of `box`, and returns the y below the last. */
export function drawBlocks(
  pdf: Pdf,
  blocks: TextBlock[],
  { x, y, width }: Box,
  align: 'left' | 'right' = 'left',
): number {
  let top = y;
  for (const block of blocks) {
    applyStyle(pdf, block).text(
      toPrintableText(block),
      x,
      top + (block.spaceAbove ?? 0),
      { width, align },
    );
    top = pdf.y;
  }
  return top;
}

/** Returns the y at which the page's content starts. */
export function drawHeading(
  pdf: Pdf,
  organisationName: string,
  title: string,
  subtitle: string,
): number {
  const blocks = [
    { text: organisationName, size: 10, isBold: true, colour: COLOURS.primary },
    { text: title, size: 20, isBold: true, spaceAbove: 3 },
    { text: subtitle, size: 11, colour: COLOURS.muted, spaceAbove: 3 },
  ];
  return (
    drawBlocks(pdf, blocks, {
      x: MARGIN,
      y: MARGIN,
      width: getContentWidth(pdf),
    }) + 14
  );
}

/** Adds `note` and the page number to every page, and ends the document. */
export function finishPdf(pdf: Pdf, note: string): Promise<Buffer> {
  const pageCount = pdf.bufferedPageRange().count;
  const style = { size: 8, colour: COLOURS.muted };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    const box = {
      x: MARGIN,
      y: pdf.page.height - MARGIN - style.size,
      width: getContentWidth(pdf),
    };
    drawBlocks(pdf, [{ ...style, text: note }], box);
    drawBlocks(
      pdf,
      [{ ...style, text: `Page ${pageIndex + 1} of ${pageCount}` }],
      box,
      'right',
    );
  }
  pdf.end();
  return buffer(pdf);
}
