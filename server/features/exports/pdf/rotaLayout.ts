import { groupByKey } from '@rotaloom/core/collections';
import {
  addDays,
  getLocalClockTime,
  listWeekDates,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { describeCount, describeDate } from '@rotaloom/core/text/messageFormat';
import { DateTime } from 'luxon';
import type { StaffedShift } from '../staffedShifts';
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

const JOB_COLUMN_WIDTH = 92;
const CELL_PADDING = 5;
const SHIFT_GAP = 5;
const MIN_ROW_HEIGHT = 70;

export type WallShift = Pick<
  StaffedShift,
  | 'jobId'
  | 'jobName'
  | 'date'
  | 'start'
  | 'end'
  | 'timeZone'
  | 'headcount'
  | 'assignees'
>;

export interface WallRota {
  organisationName: string;
  locationName: string;
  weekStart: PlainDate;
  isDraft: boolean;
  printedOn: PlainDate;
  shifts: WallShift[];
}

function describeShift(shift: WallShift, includesDrafts: boolean): TextBlock[] {
  const { start, end, timeZone, headcount } = shift;
  const assignees = shift.assignees.filter(
    ({ status }) => includesDrafts || status !== 'draft',
  );
  const vacancyCount = headcount - assignees.length;
  return [
    {
      text: `${getLocalClockTime(start, timeZone)}–${getLocalClockTime(end, timeZone)}`,
      isBold: true,
      spaceAbove: SHIFT_GAP,
    },
    ...assignees.map(({ name, status }) => ({
      text: status === 'offered' ? `${name}*` : name,
      spaceAbove: 1,
    })),
    ...(vacancyCount > 0
      ? [
          {
            text: describeCount(vacancyCount, 'open place'),
            colour: COLOURS.accent,
            spaceAbove: 1,
          },
        ]
      : []),
  ];
}

function getDayWidth(pdf: Pdf): number {
  return (getContentWidth(pdf) - JOB_COLUMN_WIDTH) / 7;
}

/** `cells` is the job's cell and then one for each day. */
function layOutCells(
  pdf: Pdf,
  cells: TextBlock[][],
): { blocks: TextBlock[]; x: number; width: number }[] {
  const dayWidth = getDayWidth(pdf);
  return cells.map((blocks, index) =>
    index === 0
      ? { blocks, x: MARGIN, width: JOB_COLUMN_WIDTH }
      : {
          blocks,
          x: MARGIN + JOB_COLUMN_WIDTH + (index - 1) * dayWidth,
          width: dayWidth,
        },
  );
}

function measureRow(pdf: Pdf, cells: TextBlock[][]): number {
  const heights = layOutCells(pdf, cells).map(({ blocks, width }) =>
    measureBlocks(pdf, blocks, width - 2 * CELL_PADDING),
  );
  return Math.max(...heights) + CELL_PADDING;
}

/** Returns the y below the row. */
function drawRow(
  pdf: Pdf,
  cells: TextBlock[][],
  y: number,
  fill = 'white',
): number {
  const height = measureRow(pdf, cells);
  for (const { blocks, x, width } of layOutCells(pdf, cells)) {
    pdf
      .rect(x, y, width, height)
      .lineWidth(0.5)
      .fillAndStroke(fill, COLOURS.border);
    drawBlocks(pdf, blocks, {
      x: x + CELL_PADDING,
      y,
      width: width - 2 * CELL_PADDING,
    });
  }
  return y + height;
}

function drawPageTop(
  pdf: Pdf,
  { organisationName, locationName, weekStart, isDraft }: WallRota,
): number {
  const week = `${describeDate(weekStart)} to ${describeDate(addDays(weekStart, 6))}`;
  const y = drawHeading(
    pdf,
    organisationName,
    locationName,
    isDraft ? `${week} · DRAFT, not yet published` : week,
  );
  const dayNames = listWeekDates(weekStart).map((date) =>
    DateTime.fromISO(date, { locale: 'en' }).toFormat('cccc d'),
  );
  const cells = ['Job', ...dayNames].map((text) => [
    { text, isBold: true, spaceAbove: CELL_PADDING },
  ]);
  return drawRow(pdf, cells, y, COLOURS.inset);
}

/** Removes from `shifts` those that fit in `maxHeight`, and returns their text. Only a first shift is split. */
function extractFittingBlocks(
  pdf: Pdf,
  shifts: TextBlock[][],
  maxHeight: number,
): TextBlock[] {
  const isFitting = (blocks: TextBlock[]): boolean =>
    measureBlocks(pdf, blocks, getDayWidth(pdf) - 2 * CELL_PADDING) <=
    maxHeight;
  const taken: TextBlock[] = [];
  while (shifts[0] && isFitting([...taken, ...shifts[0]]))
    taken.push(...(shifts.shift() ?? []));

  const [longShift] = shifts;
  if (taken.length > 0 || !longShift) return taken;
  let blockCount = 2;
  while (isFitting(longShift.slice(0, blockCount + 1))) blockCount += 1;
  const firstPart = longShift.slice(0, blockCount);
  // The times stay, as the heading of the remaining names.
  longShift.splice(1, blockCount - 1);
  if (longShift.length === 1) shifts.shift();
  return firstPart;
}

export async function renderWallRota(rota: WallRota): Promise<Buffer> {
  const pdf = await createPdf(
    `${rota.locationName}, week of ${describeDate(rota.weekStart)}`,
    'landscape',
    rota,
  );
  const bottom = getContentBottom(pdf);
  const top = drawPageTop(pdf, rota);
  const shiftsInJobOrder = rota.shifts.toSorted((first, second) =>
    first.jobName.localeCompare(second.jobName),
  );

  let y = top;
  for (const shifts of groupByKey(
    shiftsInJobOrder,
    (shift) => shift.jobId,
  ).values()) {
    const jobCell = [
      { text: shifts[0]?.jobName ?? '', isBold: true, spaceAbove: SHIFT_GAP },
    ];
    const pendingDays = listWeekDates(rota.weekStart).map((date) =>
      shifts
        .filter((shift) => shift.date === date)
        .map((shift) => describeShift(shift, rota.isDraft)),
    );
    // A job is split across pages only if no page could hold it.
    const fullHeight = measureRow(pdf, [
      jobCell,
      ...pendingDays.map((day) => day.flat()),
    ]);
    const requiredHeight =
      fullHeight <= bottom - top ? fullHeight : MIN_ROW_HEIGHT;

    let needsNewPage = y + requiredHeight > bottom;
    while (pendingDays.some((day) => day.length > 0)) {
      if (needsNewPage) {
        pdf.addPage();
        y = drawPageTop(pdf, rota);
      }
      const maxHeight = bottom - y - CELL_PADDING;
      y = drawRow(
        pdf,
        [
          jobCell,
          ...pendingDays.map((day) =>
            extractFittingBlocks(pdf, day, maxHeight),
          ),
        ],
        y,
      );
      needsNewPage = true;
    }
  }
  if (rota.shifts.length === 0)
    drawBlocks(
      pdf,
      [{ text: 'No shifts this week.', size: 11, spaceAbove: 14 }],
      { x: MARGIN, y, width: getContentWidth(pdf) },
    );

  const hasOffers = rota.shifts.some(({ assignees }) =>
    assignees.some(({ status }) => status === 'offered'),
  );
  const legend = hasOffers ? '* Not yet accepted · ' : '';
  return finishPdf(
    pdf,
    `${legend}Printed on ${describeDate(rota.printedOn)}. Check Rotaloom for later changes.`,
  );
}
