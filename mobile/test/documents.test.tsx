import { auditEndpoints, type AuditEntry } from '@rotaloom/core/contract/audit';
import { complianceEndpoints } from '@rotaloom/core/contract/compliance';
import { complianceTypeEndpoints } from '@rotaloom/core/contract/complianceTypes';
import { documentEndpoints } from '@rotaloom/core/contract/documents';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import { siteRuleEndpoints } from '@rotaloom/core/contract/siteRules';
import { uploadEndpoints } from '@rotaloom/core/contract/uploads';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { UploadScreen } from '@/app/forms/upload';
import { AuditTrailScreen } from '@/app/pages/audit-trail';
import { ComplianceScreen } from '@/app/pages/compliance';
import { ComplianceTypesScreen } from '@/app/pages/compliance-types';
import { DocumentDetailScreen } from '@/app/pages/document-detail';
import { ReviewUploadScreen } from '@/app/pages/review-upload';
import { SiteRulesScreen } from '@/app/pages/site-rules';
import { DocumentsScreen } from '@/app/tabs/documents';
import { AuditHistory } from '@/components/audit/AuditHistory';
import { DocumentApprovals } from '@/components/documents/DocumentApprovals';
import { MemberDocuments } from '@/components/documents/MemberDocuments';
import type { UploadPicker } from '@/services/uploadPicker';
import {
  createDocument,
  createFakeUploadPicker,
  createUpload,
  PHOTO,
} from './documentFixtures';
import { createPage, FakeApiClient } from './fakeApiClient';
import { TOM } from './peopleFixtures';
import { pressButton, renderScreen } from './renderScreen';

describe('My documents', () => {
  function renderDocuments(...documents: ReturnType<typeof createDocument>[]) {
    const api = new FakeApiClient().stubResponse(
      documentEndpoints.list,
      createPage(documents),
    );
    return renderScreen(<DocumentsScreen />, { api, role: 'worker' });
  }

  test('a missing document leads to Upload', async () => {
    const { onNavigate } = await renderDocuments(createDocument());
    await pressButton('Upload: First aid');
    expect(onNavigate).toHaveBeenCalledWith('Upload', {
      documentId: 'document-1',
    });
  });

  test('a rejected renewal says until when the earlier upload covers', async () => {
    await renderDocuments(
      createDocument({
        status: 'rejected',
        complianceStatus: 'compliant',
        currentUploadId: 'upload-2',
        coveringUploadId: 'upload-1',
        coveredUntil: '2099-03-15',
      }),
    );
    expect(
      await screen.findByText('Covered until 15 March 2099'),
    ).toBeOnTheScreen();
  });
});

describe('Upload', () => {
  async function renderUpload(
    pickerOverrides: Partial<UploadPicker> = {},
    document = createDocument(),
  ) {
    const api = new FakeApiClient().stubResponse(
      documentEndpoints.get,
      document,
    );
    const uploadPicker = createFakeUploadPicker(pickerOverrides);
    await renderScreen(<UploadScreen />, {
      api,
      uploadPicker,
      role: 'worker',
      params: { documentId: document.id },
    });
    return { api, uploadPicker };
  }

  test('shows the progress of the request', async () => {
    const { api } = await renderUpload();
    api.stubHandler(
      uploadEndpoints.create,
      ({ onProgress }) => new Promise(() => onProgress?.(0.4)),
    );
    await pressButton(/Take a photo/);
    await screen.findByText(PHOTO.name);
    await pressButton('Send for approval');
    expect(
      await screen.findByRole('progressbar', { value: { now: 40 } }),
    ).toBeOnTheScreen();
  });

  test('keeps the photo when there is no connection', async () => {
    const { api } = await renderUpload();
    await pressButton(/Take a photo/);
    await screen.findByText(PHOTO.name);
    api.isOffline = true;
    await pressButton('Send for approval');
    expect(await screen.findByText(/Connection needed/)).toBeOnTheScreen();
    expect(screen.getByText(PHOTO.name)).toBeOnTheScreen();
  });

  test('rejects another file type as soon as it is picked', async () => {
    await renderUpload({
      pickFile: async () => ({ ...PHOTO, mimeType: 'application/msword' }),
    });
    await pressButton(/Choose a file/);
    expect(await screen.findByText(/not a PDF, JPEG or PNG/)).toBeOnTheScreen();
  });

  test('asks for the expiry date that the type requires', async () => {
    await renderUpload({}, createDocument({ expiryRequired: true }));
    await pressButton('Send for approval');
    expect(
      await screen.findByText('Enter the expiry date shown on the document'),
    ).toBeOnTheScreen();
  });

  describe.each([
    { source: /Take a photo/, title: 'Camera access is off' },
    { source: /Choose a photo/, title: 'Photo access is off' },
  ])('when $title', ({ source, title }) => {
    let uploadPicker: UploadPicker;

    beforeEach(async () => {
      ({ uploadPicker } = await renderUpload({
        requestAccess: async () => false,
      }));
      await pressButton(source);
      await screen.findByText(title);
    });

    test("offers the device's settings", async () => {
      await pressButton('Open settings');
      expect(uploadPicker.openSettings).toHaveBeenCalled();
    });

    test('offers the file picker', async () => {
      await pressButton('Use a file');
      expect(await screen.findByText(PHOTO.name)).toBeOnTheScreen();
    });
  });
});

describe('review', () => {
  function createReviewApi() {
    return new FakeApiClient()
      .stubResponse(uploadEndpoints.list, createPage([createUpload()]))
      .stubResponse(uploadEndpoints.get, createUpload());
  }

  test('the queue opens an upload', async () => {
    const { onNavigate } = await renderScreen(<DocumentApprovals />, {
      api: createReviewApi(),
    });
    await pressButton(/Wen Worker/);
    expect(onNavigate).toHaveBeenCalledWith('ReviewUpload', {
      uploadId: 'upload-1',
      origin: 'queue',
    });
  });

  test('approving needs a connection', async () => {
    const { api } = await renderScreen(<ReviewUploadScreen />, {
      api: createReviewApi(),
      params: { uploadId: 'upload-1' },
    });
    await screen.findByLabelText('First aid of Wen Worker');
    api.isOffline = true;
    await pressButton('Approve');
    expect(await screen.findByText(/Connection needed/)).toBeOnTheScreen();
  });

  test("a document's detail revokes an approval with a reason", async () => {
    const api = new FakeApiClient()
      .stubResponse(
        documentEndpoints.get,
        createDocument({ currentUploadId: 'upload-1' }),
      )
      .stubResponse(
        uploadEndpoints.listForDocument,
        createPage([createUpload({ status: 'approved' })]),
      )
      .stubResponse(
        uploadEndpoints.revoke,
        createUpload({ status: 'revoked' }),
      );
    await renderScreen(<DocumentDetailScreen />, {
      api,
      role: 'manager',
      params: { documentId: 'document-1' },
    });
    await pressButton('Revoke approval');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Withdrawn');
    await pressButton('Revoke');
    await waitFor(() => expect(screen.queryByLabelText('Reason')).toBeNull());
    expect(api.listRequests(uploadEndpoints.revoke)).toMatchObject([
      { body: { reason: 'Withdrawn' } },
    ]);
  });
});

test("a person's documents mark an imported check", async () => {
  const document = createDocument({
    currentUpload: createUpload({ fileId: null }),
  });
  const api = new FakeApiClient().stubResponse(
    documentEndpoints.list,
    createPage([document]),
  );
  await renderScreen(<MemberDocuments memberId="member-1" canRequest />, {
    api,
  });
  expect(await screen.findByText('No file held')).toBeOnTheScreen();
});

test('Compliance reminds everyone and says how many', async () => {
  const api = new FakeApiClient()
    .stubResponse(
      complianceEndpoints.listDocuments,
      createPage([createDocument()]),
    )
    .stubResponse(complianceEndpoints.sendReminders, {
      remindedCount: 1,
      skippedCount: 0,
    });
  await renderScreen(<ComplianceScreen />, { api });
  await pressButton('Remind all');
  await pressButton('Send reminders');
  expect(await screen.findByText('Reminded 1 person')).toBeOnTheScreen();
});

const FIRST_AID = {
  id: 'type-1',
  orgId: 'org-1',
  name: 'First aid',
  expiryRequired: true,
  warnDays: 30,
  cannotBeOverridden: false,
  jobIds: [],
  locationCount: 0,
};

test('Compliance warns an Admin while no type is required', async () => {
  const api = new FakeApiClient()
    .stubResponse(complianceTypeEndpoints.list, createPage([FIRST_AID]))
    .stubResponse(complianceEndpoints.listDocuments, createPage([]));
  const { onNavigate } = await renderScreen(<ComplianceScreen />, {
    api,
    role: 'admin',
  });
  await pressButton('Choose required documents');
  expect(onNavigate).toHaveBeenCalledWith('ComplianceTypes', undefined);
});

test('Compliance types shows the server’s error for a repeated name', async () => {
  const api = new FakeApiClient()
    .stubResponse(complianceTypeEndpoints.list, createPage([FIRST_AID]))
    .stubError(complianceTypeEndpoints.create, {
      errors: { name: 'Name in use' },
    });
  await renderScreen(<ComplianceTypesScreen />, { api });
  await screen.findByText('First aid');
  await pressButton('Add compliance type');
  fireEvent.changeText(screen.getByLabelText('Name'), 'first AID');
  await pressButton('Add');
  expect(await screen.findByText('Name in use')).toBeOnTheScreen();
});

describe('Site rules with a barred worker', () => {
  const locationId = 'location-1';
  const bar = {
    id: 'bar-1',
    locationId,
    memberId: TOM.id,
    memberName: TOM.displayName,
    reason: 'Late',
    createdAt: '2027-01-04T09:00:00.000Z',
  };

  beforeEach(async () => {
    const api = new FakeApiClient()
      .stubResponse(locationEndpoints.list, createPage([]))
      .stubResponse(memberEndpoints.list, createPage([TOM]))
      .stubResponse(siteRuleEndpoints.get, {
        locationId,
        locationName: 'Elm House',
        requiredComplianceTypeIds: [],
      })
      .stubResponse(siteRuleEndpoints.listBars, createPage([bar]));
    await renderScreen(<SiteRulesScreen />, { api, params: { locationId } });
  });

  test('lists them', async () => {
    expect(await screen.findByText(TOM.displayName)).toBeOnTheScreen();
  });

  test('disables them in the picker', async () => {
    await screen.findByText(TOM.displayName);
    await pressButton('Bar a worker');
    await pressButton(/^Worker/);
    expect(await screen.findByText('Already barred')).toBeDisabled();
  });
});

test.each([
  {
    name: 'Audit trail',
    element: <AuditTrailScreen />,
    endpoint: auditEndpoints.list,
  },
  {
    name: "A shift's history",
    element: <AuditHistory shiftId="shift-1" />,
    endpoint: auditEndpoints.listForShift,
  },
  {
    name: "A person's history",
    element: <AuditHistory memberId="member-1" />,
    endpoint: auditEndpoints.listForMember,
  },
])(
  '$name shows each sentence with its reason',
  async ({ element, endpoint }) => {
    const entry: AuditEntry = {
      id: 'entry-1',
      createdAt: '2027-01-04T09:00:00.000Z',
      action: 'document.rejected',
      category: 'documents',
      actorId: null,
      memberId: null,
      shiftId: null,
      text: 'Max Manager rejected First aid for Wen Worker',
      reason: 'Blurred',
    };
    await renderScreen(element, {
      api: new FakeApiClient().stubResponse(endpoint, createPage([entry])),
    });
    expect(await screen.findByText(entry.text)).toBeOnTheScreen();
    expect(screen.getByText('Reason: Blurred')).toBeOnTheScreen();
  },
);
