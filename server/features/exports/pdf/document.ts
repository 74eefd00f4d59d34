import { buffer } from 'node:stream/consumers';
import { sumBy } from '@rotaloom/core/collections';
import { memoize } from '@rotaloom/core/memoize';
import PDFDocument from 'pdfkit';
import {
  loadFallbackTypefaces,
  REGULAR_FONT_PATH,
  type Typeface,
} from './fonts';
import { splitIntoLines } from './textLines';
import {
  drawRun,
  measureRun,
  splitIntoRuns,
  type FontStyle,
  type TextRun,
} from './textRuns';

interface Line {
  runs: (TextRun & { width: number })[];
  height: number;
}

export interface Pdf extends PDFKit.PDFDocument {
  layOutLines(text: string, style: FontStyle, width: number): Line[];
}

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

// As multiples of the font size. Indic scripts stack marks above and below their letters.
const LINE_HEIGHT = 1.164;
const FALLBACK_LINE_HEIGHT = 1.4;
/** The part of a line's height that is above its baseline. */
const BASELINE_FRACTION = 0.78;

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

function layOutLines(
  pdf: PDFKit.PDFDocument,
  fallbacks: Typeface[],
  text: string,
  style: FontStyle,
  width: number,
): Line[] {
  const measureRuns = (line: string): Line['runs'] =>
    splitIntoRuns(line, fallbacks).map((run) => ({
      ...run,
      width: measureRun(pdf, run, style),
    }));
  const isFitting = (line: string): boolean =>
    sumBy(measureRuns(line), (run) => run.width) <= width;
  return splitIntoLines(text, isFitting).map((line) => {
    const runs = measureRuns(line);
    const hasFallback = runs.some((run) => run.fallback);
    return {
      runs,
      height: style.size * (hasFallback ? FALLBACK_LINE_HEIGHT : LINE_HEIGHT),
    };
  });
}

/** `content` holds every name that the document will print, and decides which fonts are loaded. */
export async function createPdf(
  title: string,
  layout: 'portrait' | 'landscape',
  content: object,
): Promise<Pdf> {
  const fallbacks = await loadFallbackTypefaces(JSON.stringify(content));
  // With no margin of its own, PDFKit adds no page by itself: the layouts paginate.
  const pdf = new PDFDocument({
    size: 'A4',
    layout,
    margin: 0,
    font: REGULAR_FONT_PATH,
    lang: 'en-GB',
    // The first version in which marked content has ActualText.
    pdfVersion: '1.5',
    bufferPages: true,
    info: { Title: title, Creator: 'Rotaloom' },
  });
  return Object.assign(pdf, {
    // Pagination measures each text many times.
    layOutLines: memoize((text: string, style: FontStyle, width: number) =>
      layOutLines(pdf, fallbacks, text, style, width),
    ),
  });
}

export function getContentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * MARGIN;
}

export function getContentBottom(pdf: Pdf): number {
  return pdf.page.height - MARGIN - FOOTER_HEIGHT;
}

function getFontStyle({ size = 9, isBold = false }: TextBlock): FontStyle {
  return { size, isBold };
}

export function measureBlocks(
  pdf: Pdf,
  blocks: TextBlock[],
  width: number,
): number {
  return sumBy(blocks, (block) => {
    const lines = pdf.layOutLines(block.text, getFontStyle(block), width);
    return (block.spaceAbove ?? 0) + sumBy(lines, (line) => line.height);
  });
}

/** Stacks `blocks` from the top of `box`, and returns the y below the last. */
export function drawBlocks(
  pdf: Pdf,
  blocks: TextBlock[],
  box: Box,
  align: 'left' | 'right' = 'left',
): number {
  let top = box.y;
  for (const block of blocks) {
    const style = getFontStyle(block);
    pdf.fillColor(block.colour ?? COLOURS.text);
    top += block.spaceAbove ?? 0;
    for (const { runs, height } of pdf.layOutLines(
      block.text,
      style,
      box.width,
    )) {
      const remainingWidth = box.width - sumBy(runs, (run) => run.width);
      let x = align === 'right' ? box.x + remainingWidth : box.x;
      for (const run of runs) {
        drawRun(pdf, run, style, { x, y: top + height * BASELINE_FRACTION });
        x += run.width;
      }
      top += height;
    }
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
