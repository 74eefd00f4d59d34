// Text that already looks escaped gets one more apostrophe, which keeps the escape reversible.
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function isEscapedFormula(text: string): boolean {
  return text.startsWith("'") && FORMULA_START.test(text);
}

export function unescapeFormula(text: string): string {
  return isEscapedFormula(text) ? text.slice(1) : text;
}
