// Zero-width spaces and direction marks arrive with text copied from web pages and contact lists.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const MAX_EXCERPT_LENGTH = 60;

export function normaliseText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\p{Zs}/gu, ' ')
    .trim();
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Equal for names that differ only in case, spacing or typographic punctuation. */
export function toNameKey(name: string): string {
  return collapseWhitespace(normaliseText(name))
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Pd}/gu, '-')
    .toLowerCase();
}

/** For headers and keywords: only the letters and digits count. */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function truncateText(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH
    ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…`
    : text;
}

export function quoteText(text: string): string {
  return `“${truncateText(text)}”`;
}

export function joinSentences(...sentences: (string | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}
