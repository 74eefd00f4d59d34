import { MINUTE_MS, toInstant } from '@rotaloom/core/rules/time';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { ApiError } from '../../../platform/errors';
import { EXCEL_EPOCH } from '../../../platform/spreadsheet/xlsxWriter';
import {
  createColumnLimitError,
  createRowLimitError,
  createUnreadableFileError,
} from './fileErrors';
import {
  applyIdentifierFormats,
  parseStyleFormats,
  type StyleFormats,
} from './numberFormats';
import {
  hasContent,
  toTextCell,
  UNCALCULATED_TEXT,
  type Cell,
  type Sheet,
} from './sheet';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MAX_UNPACKED_MB = 100;
const EXCEL_SIGNIFICANT_DIGITS = 15;
// A time without a date is stored as a time on day zero, which is in 1899 or 1904.
const FIRST_REAL_DATE = '1905-01-01';

// read-excel-file allocates every cell up to the last filled one, however sparse the sheet is.
const DISTANT_COLUMN = /<c [^<>]*\br="[A-Z]{3,}\d+"[^<>/]*>/;
const DISTANT_ROW = /<c [^<>]*\br="[A-Z]+\d{6,}"[^<>/]*>|<row [^<>]*\br="\d{8}/;

// Some programs write <x:c> for <c>.
const ELEMENT_PREFIX = /(?<=<\/?)\w+:/g;
// Strict Open XML stores a date or time as ISO text.
const ISO_DATE_CELL =
  /(<c [^<>]*\bt="d"[^<>]*>(?:<f\b[^<>]*(?:\/>|>[^<]*<\/f>))?<v>)([\d-]+T)?(\d\d:[\d:.]+)(?=<)/g;
// A program that cannot calculate saves a formula without its result.
const UNCALCULATED_CELL =
  /<c (r="\w+")(?: s="\d+")?><f>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** fflate never outputs more than an entry's declared size, so a false declaration cannot pass the limit. */
function unpackXmlParts(bytes: Buffer): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_UNPACKED_MB * 1024 * 1024) {
        throw new ApiError(
          413,
          'workbook_too_large',
          `This workbook is too large once unpacked. The limit is ${MAX_UNPACKED_MB} MB, so save the sheet you need as “CSV UTF-8”.`,
        );
      }
      return true;
    },
  });
}

/** read-excel-file would read them in the machine's zone, and rejects a time with no date. */
function markIsoTimesAsUtc(xml: string): string {
  return xml.replace(
    ISO_DATE_CELL,
    (_cell, openingTags: string, date: string | undefined, time: string) =>
      `${openingTags}${date ?? `${EXCEL_EPOCH}T`}${time}Z`,
  );
}

function prepareWorksheet(xml: string, formats: StyleFormats): string {
  if (DISTANT_COLUMN.test(xml)) throw createColumnLimitError();
  if (DISTANT_ROW.test(xml)) throw createRowLimitError();
  // read-excel-file reads an error cell such as #N/A, or one with no result, as empty. As a string it is reported.
  return markIsoTimesAsUtc(applyIdentifierFormats(xml, formats))
    .replaceAll(' t="e"', ' t="str"')
    .replace(
      UNCALCULATED_CELL,
      `<c $1 t="str"><v>${UNCALCULATED_TEXT}</v></c>`,
    );
}

function decodeXml(bytes: Uint8Array): string {
  return strFromU8(bytes).replace(ELEMENT_PREFIX, '');
}

function prepareWorkbook(bytes: Buffer): Buffer {
  const parts = unpackXmlParts(bytes);
  const styles = parts['xl/styles.xml'];
  const formats = styles ? parseStyleFormats(decodeXml(styles)) : [];
  for (const [path, content] of Object.entries(parts)) {
    if (path.includes('worksheets/'))
      parts[path] = strToU8(prepareWorksheet(decodeXml(content), formats));
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

/** A workbook's dates have no zone, and arrive as if they were UTC. */
function formatDateCell(value: Date): string {
  const isoText = toInstant(
    Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS,
  );
  const date = isoText.slice(0, 10);
  const clockTime = isoText.slice(11, 16);
  return date < FIRST_REAL_DATE ? clockTime : `${date} ${clockTime}`;
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value === 'number')
    return Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS));
  return toTextCell(String(value ?? ''));
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readExcelFile(prepareWorkbook(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({
          rowNumber: index + 1,
          cells: values.map(toCell),
        }))
        .filter(hasContent),
    }));
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableFileError();
  }
}
