import { moneySchema } from '@rotaloom/core/contract/fields';
import Big from 'big.js';
import { z } from 'zod';
import { createCellSchema } from './field';

const DECIMAL = /^-?\d{1,15}([.,]\d{1,20})?(e[+-]?\d{1,2})?$/i;
const GROUPED_AMOUNT =
  /^[1-9]\d{0,2}(?<separator>[,. '])\d{3}(\k<separator>\d{3})*((?!\k<separator>)[.,]\d+)?$/;
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Takes a decimal point or a decimal comma, and no thousands separator. */
function parseDecimal(cellText: string): string | null {
  const text = cellText.normalize('NFKC');
  return DECIMAL.test(text) ? new Big(text.replace(',', '.')).toFixed() : null;
}

function parseAmount(text: string): string | null {
  const separator = GROUPED_AMOUNT.exec(text)?.groups?.separator;
  return parseDecimal(separator ? text.replaceAll(separator, '') : text);
}

export const decimalCellSchema = createCellSchema(
  parseDecimal,
  'Enter a number',
);
export const numberCellSchema = decimalCellSchema.transform(Number);

export const moneyCellSchema = z
  .string()
  .transform((text) =>
    text
      .normalize('NFKC')
      .replace(/^\p{Sc}|\p{Sc}$/u, '')
      .trim(),
  )
  .refine(
    (text) => !AMBIGUOUS_AMOUNT.test(text),
    'This could be thousands or decimals. Write it with two decimals, like 1250.00 or 12.50',
  )
  .pipe(createCellSchema(parseAmount, 'Enter an amount, like 12.50'))
  .refine((amount) => !/\.\d{3}/.test(amount), 'Round this to two decimals')
  .pipe(moneySchema);
