import { UPLOAD_MIME_TYPES } from '@rotaloom/core/rules/documents';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { pickFile, type PickedFile } from './filePicker';

export type PhotoSource = 'camera' | 'library';

/** The device's sources of a document. Each pick resolves to null if the user cancels. */
export interface UploadPicker {
  /** Resolves to whether access is granted. */
  requestAccess(source: PhotoSource): Promise<boolean>;
  pickPhoto(source: PhotoSource): Promise<PickedFile | null>;
  pickFile(): Promise<PickedFile | null>;
  openSettings(): Promise<void>;
}

const PHOTO_SOURCES = {
  camera: {
    requestPermission: requestCameraPermissionsAsync,
    launchPicker: launchCameraAsync,
  },
  library: {
    requestPermission: requestMediaLibraryPermissionsAsync,
    launchPicker: launchImageLibraryAsync,
  },
};

const PHOTO_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  // Below 1, Android re-encodes everything but a PNG as JPEG.
  quality: 0.8,
  // In any other mode, iOS can return a library photo as HEIC.
  preferredAssetRepresentationMode:
    UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function toPickedFile({
  uri,
  fileName,
  fileSize,
  mimeType = 'image/jpeg',
}: ImagePickerAsset): PickedFile {
  const name = fileName ?? 'Photo';
  if (Platform.OS !== 'android')
    return { uri, name, mimeType, sizeBytes: fileSize ?? new File(uri).size };
  // Android reports the type and size of the original, not of the re-encoded file at `uri`.
  return {
    uri,
    name,
    mimeType: mimeType === 'image/png' ? mimeType : 'image/jpeg',
    sizeBytes: new File(uri).size,
  };
}

export function createUploadPicker(): UploadPicker {
  return {
    async requestAccess(source) {
      const { granted } = await PHOTO_SOURCES[source].requestPermission();
      return granted;
    },
    async pickPhoto(source) {
      const { assets } =
        await PHOTO_SOURCES[source].launchPicker(PHOTO_OPTIONS);
      return assets?.[0] ? toPickedFile(assets[0]) : null;
    },
    pickFile: () => pickFile(UPLOAD_MIME_TYPES),
    openSettings: () => Linking.openSettings(),
  };
}
