import { FILE_EXTENSIONS_BY_MIME } from '@rotaloom/core/rules/documents';
import type { NotNull } from 'kysely';
import type { OrganisationContext } from '../../../platform/actions/context';
import type { AddZipEntry } from '../../../platform/zip';
import { selectFromDocuments } from '../../compliance/documentQuery';
import { getFileKey } from '../../documents/storage';
import { toSlug, toUniqueSlug } from '../fileNames';

/** Adds the files of `memberId`, or of everyone, under `directory`. Each name ends with its upload's id. */
export async function addUploadedFiles(
  context: OrganisationContext,
  addEntry: AddZipEntry,
  directory: string,
  memberId?: string,
): Promise<void> {
  let query = selectFromDocuments(context)
    .innerJoin('uploads', (join) =>
      join
        .onRef('uploads.orgId', '=', 'documents.orgId')
        .onRef('uploads.documentId', '=', 'documents.id'),
    )
    .select([
      'uploads.id',
      'fileId',
      'mime',
      'memberId',
      'displayName',
      'complianceTypes.name as typeName',
    ])
    .where('fileId', 'is not', null)
    .$narrowType<{ fileId: NotNull; mime: NotNull }>();
  if (memberId) query = query.where('memberId', '=', memberId);

  const { files } = context.services;
  const missingPaths: string[] = [];
  for (const upload of await query.execute()) {
    const fileName = `${toSlug(upload.typeName)}-${upload.id}.${FILE_EXTENSIONS_BY_MIME[upload.mime]}`;
    const path = `${directory}/${toUniqueSlug(upload.displayName, upload.memberId)}/${fileName}`;
    const fileKey = getFileKey(context.orgId, upload.fileId);
    // One lost file, or one erased during the download, must not fail the whole export.
    if (await files.exists(fileKey))
      await addEntry(path, await files.getStream(fileKey), { compress: false });
    else missingPaths.push(path);
  }
  if (missingPaths.length > 0)
    await addEntry(
      `${directory}/MISSING.txt`,
      `These files could not be found:\n${missingPaths.join('\n')}\n`,
    );
}
