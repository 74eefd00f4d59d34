import {
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { createUploadPicker } from '@/services/uploadPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ size: 2_000_000 })),
}));

const JPEG: ImagePickerAsset = {
  uri: 'file:///cache/photo.jpeg',
  mimeType: 'image/jpeg',
  fileSize: 2_000_000,
  width: 4032,
  height: 3024,
};
const HEIC: ImagePickerAsset = {
  ...JPEG,
  uri: 'file:///cache/photo.heic',
  mimeType: 'image/heic',
  fileSize: 12_000_000,
};

test('a HEIC photo from the library arrives as a JPEG with its real size', async () => {
  // Follows ImageUtils.swift and MediaHandler.kt of expo-image-picker.
  jest
    .mocked(launchImageLibraryAsync)
    .mockImplementation(
      async ({ quality = 1, preferredAssetRepresentationMode } = {}) => {
        const asset = Platform.select({
          android: quality < 1 ? { ...HEIC, uri: JPEG.uri } : HEIC,
          default:
            preferredAssetRepresentationMode === 'compatible' ? JPEG : HEIC,
        });
        return { canceled: false, assets: [asset] };
      },
    );

  expect(await createUploadPicker().pickPhoto('library')).toMatchObject({
    uri: JPEG.uri,
    mimeType: 'image/jpeg',
    sizeBytes: 2_000_000,
  });
});
