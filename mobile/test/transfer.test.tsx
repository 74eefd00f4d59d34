import { calendarEndpoints } from '@rotaloom/core/contract/calendar';
import { exportEndpoints } from '@rotaloom/core/contract/exports';
import {
  importEndpoints,
  MAX_IMPORT_BYTES,
  type ImportResult,
} from '@rotaloom/core/contract/imports';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { ImportScreen } from '@/app/forms/import';
import { CalendarFeedScreen } from '@/app/pages/calendar-feed';
import { ExportScreen } from '@/app/pages/export';
import { PersonalDataScreen } from '@/app/pages/personal-data';
import { pickFile } from '@/services/filePicker';
import { emitImportProgress } from '@/services/importProgress';
import { FakeApiClient } from './fakeApiClient';
import { renderApp } from './renderApp';
import {
  createMembership,
  pressButton,
  renderScreen,
  seedSignedInDevice,
} from './renderScreen';

jest.mock('@/services/filePicker');

const PREVIEW: ImportResult = {
  sheetName: null,
  sheetNames: [],
  columns: [
    { header: 'Email', field: 'email', example: 'ann@example.com' },
    { header: 'Work address', field: null, example: 'ann@example.org' },
  ],
  fields: [{ key: 'email', label: 'Email', isList: false }],
  ambiguousDate: null,
  created: 2,
  updated: 0,
  unchanged: 0,
  problems: [],
  problemCount: 0,
  warnings: [],
  warningCount: 0,
  outcomes: [],
  unknownNames: [],
};

function stubPickedFile(sizeBytes = 100) {
  jest.mocked(pickFile).mockResolvedValue({
    uri: 'file:///staff.csv',
    name: 'staff.csv',
    mimeType: 'text/csv',
    sizeBytes,
  });
}

async function chooseFile(
  overrides: Partial<ImportResult> = {},
  sizeBytes?: number,
) {
  stubPickedFile(sizeBytes);
  const api = new FakeApiClient()
    .stubResponse(importEndpoints.members, { ...PREVIEW, ...overrides })
    .stubResponse(memberEndpoints.countUnsentInvitations, { unsentCount: 2 });
  await renderScreen(<ImportScreen />, { api, params: { kind: 'members' } });
  await pressButton('Choose file');
  return api;
}

describe('Import', () => {
  test('previews a file, imports it on confirmation, and then offers the invitations', async () => {
    const api = await chooseFile();
    await pressButton('Import 2 people');
    expect(await screen.findByText('Send invitations')).toBeOnTheScreen();
    expect(api.listRequests(importEndpoints.members)).toMatchObject([
      { query: { dryRun: true } },
      { query: { dryRun: false }, body: { activate: true } },
    ]);
  });

  test('counts the saved rows while it waits for the server', async () => {
    const api = await chooseFile({ created: 3000 });
    api.stubHandler(importEndpoints.members, () => new Promise(() => {}));
    fireEvent.press(await screen.findByRole('button', { name: /^Import 3/ }));
    act(() => emitImportProgress({ savedCount: 1000, totalCount: 3000 }));
    expect(screen.getByText('1,000 of 3,000')).toBeOnTheScreen();
  });

  test('shows a problem with its row and blocks the import', async () => {
    await chooseFile({
      problems: [{ row: 7, message: 'Email is empty.' }],
      problemCount: 1,
    });
    expect(await screen.findByText('Row 7')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });

  test('moves a field to the column that the user chooses', async () => {
    const api = await chooseFile();
    await pressButton('Column Work address: left out');
    fireEvent.press(await screen.findByRole('radio', { name: 'Email' }));
    await screen.findByRole('button', { name: 'Import 2 people' });
    expect(api.listRequests(importEndpoints.members).at(-1)).toMatchObject({
      body: { mapping: '{"Email":null,"Work address":"email"}' },
    });
  });

  test('asks before Back discards the column choices', async () => {
    stubPickedFile();
    const api = new FakeApiClient().stubResponse(
      importEndpoints.members,
      PREVIEW,
    );
    await seedSignedInDevice(api, createMembership());
    renderApp({ api }, 'import?kind=members');
    await pressButton('Choose file');
    await pressButton('Column Work address: left out');
    fireEvent.press(await screen.findByRole('radio', { name: 'Email' }));

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('leaves adding an unknown name to the confirmed import', async () => {
    const api = await chooseFile({
      unknownNames: [{ type: 'job', name: 'Cook', rowCount: 2 }],
    });
    await pressButton('Add it as new');
    await screen.findByText('“Cook” will be added as a new job');
    await pressButton('Import 2 people');
    expect(api.listRequests(importEndpoints.members).at(-1)).toMatchObject({
      query: { dryRun: false },
      body: { replacements: '[{"type":"job","name":"Cook","id":"new"}]' },
    });
  });

  test('leaves adding a compliance type to the confirmed import', async () => {
    const api = await chooseFile({
      columns: [{ header: 'DBS expiry', field: null, example: '2028-01-31' }],
    });
    await pressButton('Column DBS expiry: left out');
    fireEvent.press(
      await screen.findByRole('radio', { name: /a new document/ }),
    );
    await pressButton('Import 2 people');
    expect(api.listRequests(importEndpoints.members).at(-1)).toMatchObject({
      query: { dryRun: false },
      body: { mapping: '{"DBS expiry":"expiry:new:DBS"}' },
    });
  });

  test('rejects a file over 10 MB without sending it', async () => {
    const api = await chooseFile({}, MAX_IMPORT_BYTES + 1);
    expect(await screen.findByText(/The limit is 10 MB/)).toBeOnTheScreen();
    expect(api.listRequests(importEndpoints.members)).toEqual([]);
  });

  test('asks for another file when the server cannot read this one', async () => {
    stubPickedFile();
    const api = new FakeApiClient().stubError(importEndpoints.locations, {
      status: 400,
      detail: 'This file is empty.',
    });
    await renderScreen(<ImportScreen />, { api });
    await pressButton('Choose file');
    await screen.findByText('This file is empty.');
    expect(
      screen.getByRole('button', { name: 'Choose file' }),
    ).toBeOnTheScreen();
  });

  test('does not offer to add an unknown job while the existing jobs have failed to load', async () => {
    const api = await chooseFile({
      unknownNames: [{ type: 'job', name: 'Cook', rowCount: 2 }],
    });
    api.isOffline = true;
    await pressButton('Fix Cook');
    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText('Add it as a new job')).toBeNull();
  });

  test('keeps the file for a retry when the connection is lost', async () => {
    const api = await chooseFile();
    api.isOffline = true;
    await pressButton('Import 2 people');
    api.isOffline = false;
    await pressButton('Check the file again');
    expect(
      await screen.findByRole('button', { name: 'Import 2 people' }),
    ).toBeEnabled();
  });
});

describe('Export', () => {
  test('downloads in the chosen format', async () => {
    const api = new FakeApiClient().stubResponse(
      exportEndpoints.members,
      undefined,
    );
    await renderScreen(<ExportScreen />, { api });
    fireEvent.press(await screen.findByRole('tab', { name: 'CSV' }));
    await pressButton(/People/);
    expect(api.listRequests(exportEndpoints.members)).toMatchObject([
      { query: { format: 'csv' } },
    ]);
  });

  test('offers a Manager no full export', async () => {
    await renderScreen(<ExportScreen />, { role: 'manager' });
    await screen.findByText('Compliance');
    expect(screen.queryByText('Full export')).toBeNull();
  });
});

test('a new calendar link goes to the share sheet', async () => {
  const url = 'https://rotaloom.test/calendar/secret/shifts.ics';
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const api = new FakeApiClient()
    .stubResponse(calendarEndpoints.getStatus, { createdAt: null })
    .stubResponse(calendarEndpoints.create, { url });
  await renderScreen(<CalendarFeedScreen />, { api, role: 'worker' });
  await pressButton('Make my link');
  await pressButton('Share link');
  expect(share).toHaveBeenCalledWith({ message: url });
});

test('a worker downloads their personal data', async () => {
  const api = new FakeApiClient().stubResponse(
    exportEndpoints.personalData,
    undefined,
  );
  await renderScreen(<PersonalDataScreen />, { api, role: 'worker' });
  await pressButton('Download my data');
  expect(api.listRequests(exportEndpoints.personalData)).toHaveLength(1);
});
