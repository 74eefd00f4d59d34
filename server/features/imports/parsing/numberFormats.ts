import SSF from 'ssf';

// read-excel-file does not report a cell's number format, so it is read from the XML.
const FORMAT_ELEMENT = /<numFmt [^<]*/g;
const STYLE_ELEMENT = /<xf\b[^<>]*>/g;
const INTEGER_CELL =
  /<c ([^<>/]*)>(?:<f\b[^<>]*(?:\/>|>[^<]*<\/f>))?<v>(\d{1,15})(?:\.0)?<\/v>/g;
const IDENTIFIER = /^\p{L}*[\d ()+-]+$/u;
// Excel's own limit.
const MAX_FORMAT_LENGTH = 255;

/** The custom number format of each style, by the index that a cell's `s` attribute holds. */
export type StyleFormats = readonly (string | undefined)[];

function findAttribute(element: string, name: string): string | undefined {
  return new RegExp(`\\b${name}="([^"]*)"`).exec(element)?.[1];
}

export function parseStyleFormats(stylesXml: string): StyleFormats {
  const [definitionsXml = '', cellStylesXml = ''] =
    stylesXml.split(/<\/?cellXfs\b/);
  const formatsById = new Map(
    definitionsXml
      .match(FORMAT_ELEMENT)
      ?.map((element) => [
        findAttribute(element, 'numFmtId'),
        findAttribute(element, 'formatCode')
          ?.slice(0, MAX_FORMAT_LENGTH)
          .replaceAll('&quot;', '"')
          .replaceAll('&lt;', '<')
          .replaceAll('&gt;', '>'),
      ]),
  );
  return (cellStylesXml.match(STYLE_ELEMENT) ?? []).map((element) =>
    formatsById.get(findAttribute(element, 'numFmtId')),
  );
}

/** Null unless `format` only adds a prefix, zeros or separators to `digits`. */
function formatIdentifier(digits: string, format: string): string | null {
  if (SSF.is_date(format)) return null;
  try {
    const text = SSF.format(format, Number(digits)).trim();
    const isIdentifier =
      IDENTIFIER.test(text) && text.replace(/\D/g, '').endsWith(digits);
    return isIdentifier && text !== digits ? text : null;
  } catch {
    // SSF throws on a format that it cannot parse.
    return null;
  }
}

/** Turns number cells that Excel shows as 07700 900123 or EMP0042 into that text. */
export function applyIdentifierFormats(
  worksheetXml: string,
  formats: StyleFormats,
): string {
  return worksheetXml.replace(
    INTEGER_CELL,
    (cellXml, attributes: string, digits: string) => {
      const format = formats[Number(findAttribute(attributes, 's') ?? 0)];
      const isNumber = (findAttribute(attributes, 't') ?? 'n') === 'n';
      const text = format && isNumber && formatIdentifier(digits, format);
      return text
        ? `<c ${attributes.replace('t="n"', '')} t="str"><v>${text}</v>`
        : cellXml;
    },
  );
}
