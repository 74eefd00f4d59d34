const AFTER_WORD = /(?<=[ /\p{Pd}])(?! )/u;

const graphemeSegmenter = new Intl.Segmenter();

function splitIntoGraphemes(word: string): string[] {
  return Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment);
}

/** Breaks between words, and inside a word that is too long for a line. PDFKit wraps only text in one font. */
export function splitIntoLines(
  text: string,
  isFitting: (line: string) => boolean,
): string[] {
  const normalisedText = text.normalize().replace(/[\p{Cc}\s]+/gu, ' ');
  if (isFitting(normalisedText)) return [normalisedText];
  const fragments = normalisedText
    .split(AFTER_WORD)
    .flatMap((word) =>
      isFitting(word.trimEnd()) ? word : splitIntoGraphemes(word),
    );
  const lines: string[] = [];
  let line = '';
  for (const fragment of fragments) {
    if (line !== '' && !isFitting((line + fragment).trimEnd())) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += fragment;
  }
  return [...lines, line.trimEnd()];
}
