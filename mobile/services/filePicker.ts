import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { UploadFile } from './apiClient';

export interface PickedFile extends UploadFile {
  sizeBytes: number;
}

/** Opens the system's file picker. Resolves to null if the user cancels. */
export async function pickFile(
  mimeTypes: readonly string[],
): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: [...mimeTypes],
    base64: false,
  });
  if (!assets?.[0]) return null;
  const { uri, name, size, mimeType = 'application/octet-stream' } = assets[0];
  // A browser always reports the size. Some Android document providers do not.
  return { uri, name, mimeType, sizeBytes: size ?? new File(uri).size };
}
