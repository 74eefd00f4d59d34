import type { ReactNode } from 'react';
import { UploadReview } from '@/components/documents/UploadReview';
import { useAppNavigation, useRouteParams } from '@/hooks';
import { useReviewQueue } from '@/hooks/useDocuments';

export function ReviewUploadScreen(): ReactNode {
  const { uploadId, origin } = useRouteParams<'ReviewUpload'>();
  const { setParams, goBack } = useAppNavigation();
  const queue = useReviewQueue();

  function showNextUpload(): void {
    const nextId = origin === 'queue' ? queue.getNextId(uploadId) : undefined;
    if (nextId) setParams<'ReviewUpload'>({ uploadId: nextId });
    else goBack();
  }

  return <UploadReview uploadId={uploadId} onReviewed={showNextUpload} />;
}
