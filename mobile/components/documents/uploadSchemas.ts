import { allowBlank, dateSchema } from '@rotaloom/core/contract/fields';
import {
  FILE_ERROR_MESSAGES,
  findExpiryError,
  findFileError,
} from '@rotaloom/core/rules/documents';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { z } from 'zod';
import type { PickedFile } from '@/services/filePicker';

export const pickedFileSchema = z
  .custom<PickedFile | null>()
  .transform((file, context) => {
    if (!file) {
      context.addIssue('Add a photo or a file first.');
      return z.NEVER;
    }
    const errorCode = findFileError({
      mime: file.mimeType,
      sizeBytes: file.sizeBytes,
    });
    if (errorCode) context.addIssue(FILE_ERROR_MESSAGES[errorCode]);
    return file;
  });

export function createExpirySchema(
  type: { expiryRequired: boolean },
  today: PlainDate,
): ReturnType<typeof allowBlank<PlainDate>> {
  return allowBlank(dateSchema).superRefine((expiresOn, context) => {
    const message = findExpiryError(expiresOn ?? null, type, today);
    if (message) context.addIssue(message);
  });
}
