import { Directory, File, Paths } from 'expo-file-system';
import { downloadAsync, FileSystemSessionType } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { UploadFile } from './apiClient';
import { ConnectionError, parseApiError } from './apiErrors';
import { createRandomId } from './randomId';

declare global {
  interface FormData {
    /** React Native streams the part from `uri`. */
    append(
      name: string,
      file: { uri: string; name: string; type: string },
    ): void;
  }
}

const DOWNLOAD_DIRECTORY = 'downloads';
/** Where the Expo pickers copy each chosen file, on both platforms. */
const PICKER_DIRECTORIES = ['ImagePicker', 'DocumentPicker'];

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

function parseFileName(contentDisposition = ''): string {
  const encodedName = /filename\*=UTF-8''([^;]+)/i.exec(
    contentDisposition,
  )?.[1];
  const name = encodedName
    ? decodeURIComponent(encodedName)
    : /filename="?([^";]+)/i.exec(contentDisposition)?.[1];
  return name?.replace(/[/\\]/g, '-') ?? 'download';
}

export function saveInBrowser(
  content: Blob,
  contentDisposition: string | undefined,
): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = parseFileName(contentDisposition);
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Streams the response to disk, because an export can be larger than a phone's memory. */
export async function downloadAndShare(
  url: string,
  headers: Record<string, string>,
): Promise<void> {
  const directory = new Directory(
    Paths.cache,
    DOWNLOAD_DIRECTORY,
    createRandomId(),
  );
  directory.create({ intermediates: true });
  const file = new File(directory, 'response');
  // Only the legacy API exposes the response's status and headers.
  const response = await downloadAsync(url, file.uri, {
    headers,
    sessionType: FileSystemSessionType.FOREGROUND,
  }).catch(() => {
    throw new ConnectionError('network');
  });
  if (response.status >= 400)
    throw parseApiError(response.status, await file.text());

  const name = parseFileName(
    new Headers(response.headers).get('content-disposition') ?? undefined,
  );
  file.rename(name);
  await shareAsync(file.uri, { dialogTitle: name });
}

export function deleteCachedFiles(): void {
  if (Platform.OS === 'web') return;
  for (const name of [DOWNLOAD_DIRECTORY, ...PICKER_DIRECTORIES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export function readBlob(
  blob: Blob,
  method: 'readAsText' | 'readAsDataURL',
): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader[method](blob);
  });
}
