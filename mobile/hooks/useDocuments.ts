import {
  documentEndpoints,
  type DocumentAssignment,
} from '@rotaloom/core/contract/documents';
import { uploadEndpoints, type Upload } from '@rotaloom/core/contract/uploads';
import { isUploadDue } from '@rotaloom/core/rules/documents';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAllPages, usePagedQuery, type PagedQuery } from './usePagedQuery';

interface ReviewQueue extends PagedQuery<Upload> {
  /** The upload to show once `uploadId` is decided: the one after it, or else the first. */
  getNextId: (uploadId: string) => string | undefined;
}

export function useMyDocuments(): UseQueryResult<DocumentAssignment[]> {
  return useAllPages(documentEndpoints.list, {});
}

export function useDueDocumentCount(): number {
  return useMyDocuments().data?.filter(isUploadDue).length ?? 0;
}

export function useReviewQueue(): ReviewQueue {
  const queue = usePagedQuery(uploadEndpoints.list, {
    query: { status: 'submitted' },
  });

  function getNextId(uploadId: string): string | undefined {
    const ids = queue.items.map((upload) => upload.id);
    return ids[ids.indexOf(uploadId) + 1] ?? ids.find((id) => id !== uploadId);
  }

  return { ...queue, getNextId };
}
