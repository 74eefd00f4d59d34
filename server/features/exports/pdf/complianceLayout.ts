import type { ComplianceStatus } from '@rotaloom/core/rules/documents';
import { getLocalDate, type PlainDate } from '@rotaloom/core/rules/time';
import { COMPLIANCE_STATUS_LABELS } from '@rotaloom/core/text/complianceLabels';
import { describeCount, describeDate } from '@rotaloom/core/text/messageFormat';
import { describeEvidence, type DocumentCheck } from '../documentChecks';
import {
  COLOURS,
  createPdf,
  drawBlocks,
  drawHeading,
  finishPdf,
  getContentBottom,
  getContentWidth,
  MARGIN,
  measureBlocks,
  type Pdf,
  type TextBlock,
} from './document';

const CELL_PADDING = 8;
const HEADERS = ['Check', 'Status', 'Expires', 'Approved'];
const TEXT_SIZE = 10;

const STATUS_COLOURS: Record<ComplianceStatus, string> = {
  compliant: COLOURS.success,
  expiring: COLOURS.warning,
  pending: COLOURS.warning,
  missing: COLOURS.danger,
  expired: COLOURS.danger,
};

export interface ComplianceSheet {
  organisationName: string;
  timeZone: string;
  memberName: string;
  printedOn: PlainDate;
  checks: DocumentCheck[];
}

function createCell(main: TextBlock, caption?: string | null): TextBlock[] {
  const captions = caption
    ? [{ text: caption, colour: COLOURS.muted, spaceAbove: 2 }]
    : [];
  return [{ size: TEXT_SIZE, ...main }, ...captions];
}

function describeExpiry({ approval, coveredUntil }: DocumentCheck): string {
  if (!approval) return '–';
  return coveredUntil ? describeDate(coveredUntil) : 'Does not expire';
}

function describeCheck(check: DocumentCheck, timeZone: string): TextBlock[][] {
  const { typeName, complianceStatus, approval } = check;
  return [
    createCell({ text: typeName, isBold: true }, describeEvidence(check)),
    createCell({
      text: COMPLIANCE_STATUS_LABELS[complianceStatus],
      isBold: true,
      colour: STATUS_COLOURS[complianceStatus],
    }),
    createCell({ text: describeExpiry(check) }),
    createCell(
      { text: approval?.reviewerName ?? '–' },
      approval && describeDate(getLocalDate(approval.reviewedAt, timeZone)),
    ),
  ];
}

function getColumnWidth(pdf: Pdf): number {
  return getContentWidth(pdf) / HEADERS.length;
}

function measureRow(pdf: Pdf, cells: TextBlock[][]): number {
  const textWidth = getColumnWidth(pdf) - 2 * CELL_PADDING;
  return (
    Math.max(...cells.map((blocks) => measureBlocks(pdf, blocks, textWidth))) +
    2 * CELL_PADDING
  );
}

/** Returns the y below the row. */
function drawRow(
  pdf: Pdf,
  cells: TextBlock[][],
  y: number,
  fill = 'white',
): number {
  const height = measureRow(pdf, cells);
  const columnWidth = getColumnWidth(pdf);
  pdf
    .rect(MARGIN, y, getContentWidth(pdf), height)
    .lineWidth(0.5)
    .fillAndStroke(fill, COLOURS.border);
  for (const [index, blocks] of cells.entries())
    drawBlocks(pdf, blocks, {
      x: MARGIN + index * columnWidth + CELL_PADDING,
      y: y + CELL_PADDING,
      width: columnWidth - 2 * CELL_PADDING,
    });
  return y + height;
}

function describeTotals({ checks, printedOn }: ComplianceSheet): string {
  if (checks.length === 0)
    return `no checks required on ${describeDate(printedOn)}`;
  const validChecks = checks.filter(
    ({ complianceStatus }) =>
      complianceStatus === 'compliant' || complianceStatus === 'expiring',
  );
  return `${validChecks.length} of ${describeCount(checks.length, 'check')} in date on ${describeDate(printedOn)}`;
}

function drawPageTop(pdf: Pdf, sheet: ComplianceSheet): number {
  const y = drawHeading(
    pdf,
    sheet.organisationName,
    sheet.memberName,
    `Compliance sheet · ${describeTotals(sheet)}`,
  );
  return drawRow(
    pdf,
    HEADERS.map((text) => [{ text, isBold: true, colour: COLOURS.muted }]),
    y,
    COLOURS.inset,
  );
}

export async function renderComplianceSheet(
  sheet: ComplianceSheet,
): Promise<Buffer> {
  const pdf = await createPdf(
    `Compliance sheet for ${sheet.memberName}`,
    'portrait',
    sheet,
  );
  let y = drawPageTop(pdf, sheet);
  for (const check of sheet.checks) {
    const cells = describeCheck(check, sheet.timeZone);
    if (y + measureRow(pdf, cells) > getContentBottom(pdf)) {
      pdf.addPage();
      y = drawPageTop(pdf, sheet);
    }
    y = drawRow(pdf, cells, y);
  }
  return finishPdf(
    pdf,
    `From the agency’s records in Rotaloom on ${describeDate(sheet.printedOn)}.`,
  );
}
