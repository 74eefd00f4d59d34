import { createAgency } from '@rotaloom/test/agency';
import { createShift } from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { downloadFile } from '@rotaloom/test/transfer';
import PDFDocument from 'pdfkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { renderComplianceSheet } from './pdf/complianceLayout';
import { renderWallRota, type WallShift } from './pdf/rotaLayout';

const server = await startTestServer();

/** The strings that `render` draws. An embedded font makes them unreadable in the file itself. */
async function captureText(render: () => Promise<Buffer>): Promise<string[]> {
  const drawText = vi.spyOn(PDFDocument.prototype, 'text');
  await render();
  const texts = drawText.mock.calls.map(([text]) => String(text));
  drawText.mockRestore();
  return texts;
}

function captureRotaText(shift: Pick<WallShift, 'headcount' | 'assignees'>) {
  const timing = {
    date: '2027-06-08',
    start: '2027-06-08T08:00:00.000Z',
    end: '2027-06-08T16:00:00.000Z',
    timeZone: 'Europe/London',
  };
  return captureText(() =>
    renderWallRota({
      organisationName: 'Harbour Care',
      locationName: 'Elm House',
      weekStart: '2027-06-07',
      isDraft: false,
      printedOn: '2027-06-04',
      shifts: [{ jobId: 'carer', jobName: 'Carer', ...timing, ...shift }],
    }),
  );
}

test('the rota downloads as a PDF with an embedded font', async () => {
  const agency = await createAgency(server);
  const { rotaId } = await createShift(agency);
  expect(
    String(await downloadFile(agency.admin, `/rotas/${rotaId}/pdf`)),
  ).toMatch(/^%PDF.*\/FontFile2/s);
});

test('a published rota shows local times and marks offers, and counts a draft as open', async () => {
  const texts = await captureRotaText({
    headcount: 3,
    assignees: [
      { name: 'Łukasz', status: 'accepted' },
      { name: 'Ștefan', status: 'offered' },
      { name: 'Dee', status: 'draft' },
    ],
  });
  expect(texts.join('|')).toContain(
    'Carer|09:00–17:00|Łukasz|Ștefan*|1 open place',
  );
});

test('a name outside the embedded font is drawn as written', async () => {
  const markContent = vi.spyOn(PDFDocument.prototype, 'markContent');
  onTestFinished(() => markContent.mockRestore());
  await captureRotaText({
    headcount: 1,
    assignees: [{ name: 'प्रिया', status: 'accepted' }],
  });
  expect(markContent.mock.calls).toEqual([['Span', { actual: 'प्रिया' }]]);
});

test('a shift too long for one page continues on the next, with each name once', async () => {
  const names = Array.from({ length: 50 }, (_, index) => `Worker ${index}`);
  const texts = await captureRotaText({
    headcount: 50,
    assignees: names.map((name) => ({ name, status: 'accepted' })),
  });
  expect(texts.filter((text) => text.startsWith('Worker'))).toEqual(names);
  expect(texts).toContain('Page 2 of 2');
});

test('the compliance sheet shows each check, its expiry, and who approved it and when', async () => {
  const approval = {
    reviewerName: 'Ada Admin',
    reviewedAt: '2027-06-01T23:30:00Z',
    hasFile: false,
  };
  const texts = await captureText(() =>
    renderComplianceSheet({
      organisationName: 'Harbour Care',
      timeZone: 'Europe/London',
      memberName: 'Ann',
      printedOn: '2027-06-04',
      checks: [
        {
          typeName: 'DBS',
          complianceStatus: 'compliant',
          coveredUntil: '2028-01-31',
          approval,
        },
      ],
    }),
  );
  expect(texts.join('|')).toContain(
    'DBS|No file held|Compliant|31 January 2028|Ada Admin|2 June 2027',
  );
});

test('a Manager gets the compliance sheets of their own workers only', async () => {
  const agency = await createAgency(server);
  const manager = await agency.addMember({ role: 'manager' });
  const ownWorker = await agency.addMember();
  const otherWorker = await agency.addMember({ locationIds: [] });
  expect(
    (await manager.get(`/members/${ownWorker.id}/compliance-sheet`)).status,
  ).toBe(200);
  expect(
    (await manager.get(`/members/${otherWorker.id}/compliance-sheet`)).status,
  ).toBe(403);
});
