// The parts of a workbook other than its sheets (ECMA-376).

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MEDIA_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const XLSX_MEDIA_TYPE = `${MEDIA_TYPE}.sheet`;
export const XML_DECLARATION =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
export const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;

/** Indexes into `cellXfs` in xl/styles.xml. */
export const STYLE_INDEXES = {
  number: 0,
  text: 1,
  money: 2,
  date: 3,
  header: 4,
};

export const CONSTANT_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="${MEDIA_TYPE}.worksheet+xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${MEDIA_TYPE}.sheet.main+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${MEDIA_TYPE}.styles+xml"/>
    <Override PartName="/xl/${getSheetPath(1)}" ContentType="${MEDIA_TYPE}.worksheet+xml"/>
  </Types>`,
  '_rels/.rels': `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIPS}/officeDocument" Target="xl/workbook.xml"/>
  </Relationships>`,
  'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}">
    <fonts count="2">
      <font><sz val="11"/><name val="Calibri"/></font>
      <font><b/><sz val="11"/><name val="Calibri"/></font>
    </fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border/></borders>
    <cellStyleXfs count="1"><xf/></cellStyleXfs>
    <cellXfs count="5">
      <xf numFmtId="0"/>
      <xf numFmtId="49" applyNumberFormat="1"/>
      <xf numFmtId="2" applyNumberFormat="1"/>
      <xf numFmtId="14" applyNumberFormat="1"/>
      <xf numFmtId="49" fontId="1" applyNumberFormat="1" applyFont="1"/>
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`,
};

/** Relative to `xl/`. */
export function getSheetPath(sheetNumber: number): string {
  return `worksheets/sheet${sheetNumber}.xml`;
}

/** The parts that list the sheets. */
export function buildIndexParts(sheetCount: number): Record<string, string> {
  const numbers = Array.from({ length: sheetCount }, (_, index) => index + 1);
  const relationships = numbers.map(
    (number) =>
      `<Relationship Id="rId${number}" Type="${RELATIONSHIPS}/worksheet" Target="${getSheetPath(number)}"/>`,
  );
  const sheets = numbers.map(
    (number) =>
      `<sheet name="Sheet${number}" sheetId="${number}" r:id="rId${number}"/>`,
  );
  return {
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
      ${relationships.join('')}
      <Relationship Id="rId${sheetCount + 1}" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>
    </Relationships>`,
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIPS}">
      <bookViews><workbookView/></bookViews>
      <sheets>${sheets.join('')}</sheets>
    </workbook>`,
  };
}
