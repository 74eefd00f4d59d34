import type { DocumentAssignment } from '@rotaloom/core/contract/documents';
import type { Upload } from '@rotaloom/core/contract/uploads';
import type { PickedFile } from '@/services/filePicker';
import type { UploadPicker } from '@/services/uploadPicker';

const OWNER_AND_TYPE = {
  memberId: 'member-1',
  memberName: 'Wen Worker',
  typeId: 'type-1',
  typeName: 'First aid',
  expiryRequired: false,
};

export const PHOTO: PickedFile = {
  uri: 'file:///cache/photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 2_000_000,
};

export function createFakeUploadPicker(
  overrides: Partial<UploadPicker> = {},
): UploadPicker {
  return {
    requestAccess: async () => true,
    pickPhoto: async () => PHOTO,
    pickFile: async () => PHOTO,
    openSettings: jest.fn(async () => undefined),
    ...overrides,
  };
}

export function createUpload(overrides: Partial<Upload> = {}): Upload {
  return {
    ...OWNER_AND_TYPE,
    id: 'upload-1',
    documentAssignmentId: 'document-1',
    status: 'submitted',
    fileId: 'file-1',
    mime: 'image/jpeg',
    sizeBytes: 2_000_000,
    expiresOn: null,
    uploadedAt: '2027-01-04T09:00:00.000Z',
    reviewerId: null,
    reviewerName: null,
    reviewedAt: null,
    reviewNote: null,
    ...overrides,
  };
}

export function createDocument(
  overrides: Partial<DocumentAssignment> = {},
): DocumentAssignment {
  return {
    ...OWNER_AND_TYPE,
    id: 'document-1',
    status: 'missing',
    complianceStatus: 'missing',
    required: true,
    requiredByRule: true,
    currentUploadId: null,
    coveringUploadId: null,
    coveredUntil: null,
    currentUpload: null,
    neededFor: ['Carer'],
    ...overrides,
  };
}
