import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { UploadFile } from './apiClient';

interface DownloadedFile {
  content: ArrayBuffer;
  name: string;
  mimeType: string;
}

declare global {
  interface FormData {
    /** React Native streams the part from `uri`. */
    append(
      name: string,
      file: { uri: string; name: string; type: string },
    ): void;
  }
}

/** The file part comes last, so that the server has every field before it streams the file. */
export async function createUploadBody(
  fields: [string, string][],
  { uri, name, mimeType }: UploadFile,
): Promise<FormData> {
  const body = new FormData();
  for (const [fieldName, value] of fields) body.append(fieldName, value);
  if (Platform.OS === 'web') {
    const response = await fetch(uri);
    body.append('file', await response.blob(), name);
  } else {
    body.append('file', { uri, name, type: mimeType });
  }
  return body;
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export async function saveFile({
  content,
  name,
  mimeType,
}: DownloadedFile): Promise<void> {
  if (Platform.OS === 'web') {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return;
  }
  const file = new File(getDownloadDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export function deleteDownloads(): void {
  if (Platform.OS === 'web') return;
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
}

export function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
