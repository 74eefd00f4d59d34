// Text that already looks escaped gets one more apostrophe, which keeps the escape reversible.
const FORMULA_START = /^'*[=+\-@\t\r]/;
// People and programs write the same apostrophe before digits, to keep their leading zeros.
const ESCAPED_DIGITS = /^'+\d[\d ]*$/;

function needsEscape(text: string): boolean {
  return FORMULA_START.test(text) || ESCAPED_DIGITS.test(text);
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function escapeFormula(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

export function isEscapedFormula(text: string): boolean {
  return text.startsWith("'") && needsEscape(text);
}

export function unescapeFormula(text: string): string {
  return isEscapedFormula(text) ? text.slice(1) : text;
}
