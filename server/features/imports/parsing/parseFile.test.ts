import type { ImportOptions } from '@rotaloom/core/contract/imports';
import { toBuffer, type FileContent } from '@rotaloom/test/transfer';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { LOCATION_FIELDS } from '../locations/fields';
import { createMemberFields } from '../members/fields';
import { SHIFT_FIELDS } from '../shifts/fields';
import { parseFile } from './parseFile';

const MEMBER_FIELDS = createMemberFields([
  {
    id: 'dbs',
    name: 'DBS',
    expiryRequired: true,
    key: 'expiry:dbs',
    isNew: false,
  },
]);
const HEADER = 'Name,Email,Jobs,Max hours';
const ROW = 'Zoë Lam,zoe@example.test,"Cook, Carer",37.5';
const EXPECTED_VALUES = {
  displayName: 'Zoë Lam',
  email: 'zoe@example.test',
  jobs: 'Cook, Carer',
  maxWeeklyHours: 37.5,
};

function parsePeople(content: FileContent, options: ImportOptions = {}) {
  return parseFile(toBuffer(content), MEMBER_FIELDS, options);
}

async function listMatchedFields(header: string, options?: ImportOptions) {
  const { layout } = await parsePeople([header], options);
  return layout.columns.map((column) => column.field);
}

function parseExpiryDates(dates: string[], options?: ImportOptions) {
  return parsePeople(
    [
      'Email,DBS',
      ...dates.map((date, index) => `p${index}@example.test,${date}`),
    ],
    options,
  );
}

describe('text files', () => {
  test.each<[string, FileContent]>([
    ['a byte-order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
    ['mixed line ends', `${HEADER}\r${ROW}\r\n\n`],
    [
      'semicolons and decimal commas',
      [
        'Name;Email;Jobs;Max hours',
        'Zoë Lam;zoe@example.test;Cook, Carer;37,5',
      ],
    ],
    [
      'tabs',
      [
        'Name\tEmail\tJobs\tMax hours',
        'Zoë Lam\tzoe@example.test\tCook, Carer\t37.5',
      ],
    ],
    [
      'a title and empty rows',
      ['Staff; all sites; March', '', HEADER, ',,,', ROW, '  '],
    ],
    [
      'stray spaces',
      [
        ' NAME , e-mail, Jobs , max_hours',
        ' Zoë\u00a0 Lam , Zoe@Example.test , "Cook, Carer" , 37.5',
      ],
    ],
    ['a ruled line', [HEADER, '-----', ROW]],
    ['decomposed accents', [HEADER, ROW.normalize('NFD')]],
    [
      'a repeated header and a row of totals',
      [HEADER, ROW, HEADER, 'Total,,,37.5'],
    ],
    ['an Excel separator directive', ['sep=,', HEADER, ROW]],
  ])('a file with %s reads like a clean one', async (_name, content) => {
    const { rows, problems } = await parsePeople(content);
    expect(problems).toEqual([]);
    expect(rows.map((row) => row.values)).toEqual([EXPECTED_VALUES]);
  });

  test.each(['="0042"', '"=""0042"""', "'0042"])(
    'the payroll id %s reads as a spreadsheet shows it',
    async (cell) => {
      const { rows } = await parsePeople([
        'Email,Payroll ID',
        `ann@example.test,${cell}`,
      ]);
      expect(rows[0]?.values.payrollId).toBe('0042');
    },
  );

  test.each(['Ann Lee <ann@example.test>', 'mailto:ann@example.test'])(
    'the pasted address %s is read',
    async (cell) => {
      const { rows } = await parsePeople(['Email', cell]);
      expect(rows[0]?.values.email).toBe('ann@example.test');
    },
  );

  test('a supervisor is read as a worker', async () => {
    const { rows } = await parsePeople([
      'Email,Role',
      'ann@example.test,Supervisor',
    ]);
    expect(rows[0]?.values.role).toBe('worker');
  });

  test('a row number counts titles and empty rows, but not line breaks in a cell', async () => {
    const { problems } = await parsePeople([
      'Staff',
      '',
      'Name,Email',
      '"Ann\nLee",ann@example.test',
      '',
      'Bo,',
    ]);
    expect(problems).toEqual([{ row: 6, message: 'Email is empty.' }]);
  });

  test('a title that is also a known header is not taken for the header', async () => {
    const { rows } = await parseFile(
      toBuffer(['Locations', '', 'Name', 'Elm House']),
      LOCATION_FIELDS,
      {},
    );
    expect(rows).toEqual([{ rowNumber: 4, values: { name: 'Elm House' } }]);
  });

  test('a row with an unquoted comma is a problem', async () => {
    const { problems } = await parsePeople([
      'Email,Max hours',
      'ann@example.test,37,5',
    ]);
    expect(problems).toEqual([
      { row: 2, message: expect.stringContaining('more cells than') },
    ]);
  });

  test('an unclosed quote is rejected with its row', async () => {
    await expect(
      parsePeople([
        'Email,Name',
        'ann@example.test,"Ann',
        'bo@example.test,Bo',
      ]),
    ).rejects.toThrow('Row 2 has a quotation mark');
  });

  test.each(['latin1', 'utf16le'] as const)(
    '%s text is rejected with how to save it',
    async (encoding) => {
      await expect(
        parsePeople(Buffer.from(`${HEADER}\n${ROW}`, encoding)),
      ).rejects.toThrow('save it as “CSV UTF-8”');
    },
  );

  test('50,001 rows are rejected with the limit', async () => {
    await expect(
      parsePeople(`Email\n${'a@example.test\n'.repeat(50_001)}`),
    ).rejects.toThrow('The limit is 50,000');
  });
});

describe('workbooks', () => {
  test('date and time cells keep their local values', async () => {
    const workbook = await writeExcelFile([
      ['Location', 'Job', 'Date', 'Start', 'End'],
      [
        'Elm',
        'Cook',
        { value: new Date('2027-04-03'), format: 'dd/mm/yyyy' },
        { value: 1 / 3, format: 'hh:mm' },
        { value: new Date('2027-04-04T07:20Z'), format: 'dd/mm/yyyy hh:mm' },
      ],
    ]).toBuffer();
    const { rows } = await parseFile(workbook, SHIFT_FIELDS, {});
    expect(rows[0]?.values).toMatchObject({
      date: '2027-04-03',
      start: { clockTime: '08:00' },
      end: { date: '2027-04-04', clockTime: '07:20' },
    });
  });

  test('the sheet with known headers is chosen', async () => {
    const workbook = await writeExcelFile([
      { sheet: 'Notes', data: [['Read me first', 'Thanks']] },
      { sheet: 'Staff', data: [['Email'], ['ann@example.test']] },
    ]).toBuffer();
    expect((await parsePeople(workbook)).layout.sheetName).toBe('Staff');
  });

  test.each([
    [7700900123, '00000000000', '07700900123'],
    [7700900123, '00000\\ 000000', '07700 900123'],
    [7700900123, '0####\\ ######', '07700 900123'],
    [7700900123, '\\0#', '07700900123'],
    [447700900123, '\\+0', '+447700900123'],
    [
      5551234567,
      '[<=9999999]###\\-####;\\(###\\)\\ ###\\-####',
      '(555) 123-4567',
    ],
    [42, '"EMP"0000', 'EMP0042'],
  ])(
    'the number %i with the format %s reads as %s',
    async (value, format, expected) => {
      const workbook = await writeExcelFile([
        ['Email', 'Payroll ID'],
        ['ann@example.test', { value, format }],
      ]).toBuffer();
      expect((await parsePeople(workbook)).rows[0]?.values.payrollId).toBe(
        expected,
      );
    },
  );

  test.each([
    [40, '0" hrs"'],
    [37.5, '000'],
  ])(
    'the quantity %d keeps its value under the format %s',
    async (value, format) => {
      const workbook = await writeExcelFile([
        ['Email', 'Max hours'],
        ['ann@example.test', { value, format }],
      ]).toBuffer();
      expect((await parsePeople(workbook)).rows[0]?.values.maxWeeklyHours).toBe(
        value,
      );
    },
  );

  test('a phone stored as a plain number gets a warning', async () => {
    const workbook = await writeExcelFile([
      ['Email', 'Phone'],
      ['ann@example.test', 7700900123],
    ]).toBuffer();
    expect((await parsePeople(workbook)).warnings).toEqual([
      { row: 2, message: expect.stringContaining('no leading zeros') },
    ]);
  });

  /** One row, of an address and `cellXml` under `header`. */
  async function createWorkbookWithCell(
    header: string,
    cellXml: string,
    editSheet = (xml: string): string => xml,
  ): Promise<Buffer> {
    const parts = unzipSync(
      await writeExcelFile([
        ['Email', header],
        ['ann@example.test', 99],
      ]).toBuffer(),
    );
    const path = 'xl/worksheets/sheet1.xml';
    const xml = strFromU8(parts[path]!).replace(/<c r="B2".*?<\/c>/, cellXml);
    return Buffer.from(zipSync({ ...parts, [path]: strToU8(editSheet(xml)) }));
  }

  test.each([
    ['#N/A', '<c r="B2" t="e"><v>#N/A</v></c>'],
    ['a formula with no result', '<c r="B2"><f>5*8</f><v /></c>'],
  ])(
    'a cell that holds %s is a problem instead of an empty cell',
    async (cause, cellXml) => {
      const workbook = await createWorkbookWithCell('Max hours', cellXml);
      expect((await parsePeople(workbook)).problems).toEqual([
        { row: 2, message: expect.stringContaining(cause) },
      ]);
    },
  );

  test.each([
    ['2027-07-01T21:00:00', { date: '2027-07-01', clockTime: '21:00' }],
    ['09:29:59.99999999', { clockTime: '09:30' }],
  ])(
    "the ISO cell %s does not depend on the machine's zone",
    async (text, start) => {
      const workbook = await createWorkbookWithCell(
        'Start',
        `<c r="B2" t="d"><v>${text}</v></c>`,
      );
      const { rows } = await parseFile(
        workbook,
        { start: SHIFT_FIELDS.start },
        {},
      );
      expect(rows).toEqual([{ rowNumber: 2, values: { start } }]);
    },
  );

  test('a sheet whose elements have a namespace prefix is read like any other', async () => {
    const workbook = await createWorkbookWithCell(
      'DBS',
      '<c r="B2" t="d"><v>2027-07-01T23:00:00</v></c>',
      (xml) => xml.replace(/<\/?(?=\w)/g, '$&x:').replace('xmlns=', 'xmlns:x='),
    );
    expect((await parsePeople(workbook)).rows).toMatchObject([
      { values: { 'expiry:dbs': '2027-07-01' } },
    ]);
  });

  test('a workbook over 100 MB unpacked is rejected with the limit', async () => {
    const workbook = zipSync(
      { 'xl/sharedStrings.xml': new Uint8Array(100 * 1024 * 1024 + 1) },
      { level: 0 },
    );
    await expect(parsePeople(workbook)).rejects.toThrow('The limit is 100 MB');
  });

  test('a truncated workbook is rejected with how to save it', async () => {
    const workbook = await writeExcelFile([['Email']]).toBuffer();
    await expect(parsePeople(workbook.subarray(0, 500))).rejects.toThrow(
      'We cannot read this file',
    );
  });
});

describe('column matching', () => {
  test('the labels of other rota products are known', async () => {
    expect(
      await listMatchedFields(
        'First Name,Last Name,Preferred Name,Email address,Mobile phone number,Positions,Schedules,Employee ID',
      ),
    ).toEqual([
      'firstName',
      'lastName',
      'preferredName',
      'email',
      'phone',
      'jobs',
      'locations',
      'payrollId',
    ]);
  });

  test("RotaCloud's Roles are jobs, while Role is the level of access", async () => {
    expect(await listMatchedFields('Roles,Role')).toEqual(['jobs', 'role']);
  });

  test('of two columns for one field, the more specific wins', async () => {
    expect(
      await listMatchedFields('Phone,Mobile,Employee ID,Payroll ID'),
    ).toEqual([null, 'phone', null, 'payrollId']);
  });

  test('a list field takes several columns', async () => {
    expect(await listMatchedFields('Main Location,Locations')).toEqual([
      'locations',
      'locations',
    ]);
  });

  test('a mapping overrides the headers', async () => {
    const mapping = { Contact: 'email', Name: null };
    expect(await listMatchedFields('Name,Email,Contact', { mapping })).toEqual([
      null,
      null,
      'email',
    ]);
  });

  test('a mapping to an unknown field is rejected', async () => {
    await expect(
      parsePeople([HEADER], { mapping: { Name: 'salary' } }),
    ).rejects.toThrow('There is no field “salary”');
  });

  test('a missing required column is one problem on the header row', async () => {
    const { problems } = await parsePeople(['Name,Phone', 'Ann,1', 'Bo,2']);
    expect(problems).toEqual([
      {
        row: 1,
        message: expect.stringContaining('No column is matched to Email'),
      },
    ]);
  });
});

describe('date order', () => {
  test('ambiguous dates raise one question', async () => {
    const { problems, layout } = await parseExpiryDates([
      '03/04/2028',
      '05/06/2028',
    ]);
    expect(problems).toEqual([
      { row: 2, message: expect.stringContaining('“03/04/2028”') },
    ]);
    expect(layout.ambiguousDate).toMatchObject({
      dayFirst: '2028-04-03',
      monthFirst: '2028-03-04',
    });
  });

  test.each([
    ['day_first', '2028-04-03'],
    ['month_first', '2028-03-04'],
  ] as const)(
    'the option %s reads 03/04/2028 as %s',
    async (dateOrder, expected) => {
      const { rows, problems } = await parseExpiryDates(['03/04/2028'], {
        dateOrder,
      });
      expect([problems, rows[0]?.values['expiry:dbs']]).toEqual([[], expected]);
    },
  );

  test.each([
    ['25/12/2028', '2028-04-03'],
    ['12/25/2028', '2028-03-04'],
  ])('a later %s settles 03/04/2028 as %s', async (laterDate, expected) => {
    const { rows, problems } = await parseExpiryDates([
      '03/04/2028',
      laterDate,
    ]);
    expect([problems, rows[0]?.values['expiry:dbs']]).toEqual([[], expected]);
  });

  test('dates of both orders settle nothing', async () => {
    const { problems } = await parseExpiryDates([
      '25/12/2028',
      '12/25/2028',
      '03/04/2028',
    ]);
    expect(problems.map((problem) => problem.row)).toEqual([4]);
  });
});
