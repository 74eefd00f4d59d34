import type { Upload } from '@rotaloom/core/contract/uploads';
import { useState, type ReactNode } from 'react';
import {
  Avatar,
  Card,
  DetailRow,
  PagedList,
  SplitView,
  Text,
} from '@/components/common';
import { useAppNavigation, useIsWide, useMembership, useNow } from '@/hooks';
import { useReviewQueue } from '@/hooks/useDocuments';
import { formatAge } from '@/utils/format';
import { describeExpiry } from './documentText';
import { UploadReview } from './UploadReview';

/** The Documents tab of Approvals. */
export function DocumentApprovals(): ReactNode {
  const queue = useReviewQueue();
  const isWide = useIsWide();
  const now = useNow();
  const { timeZone } = useMembership();
  const { navigate } = useAppNavigation();
  // Held in state, so that a live change to the queue never swaps the upload under the reviewer's pointer.
  const [selectedId, setSelectedId] = useState<string>();
  const [firstUpload] = queue.items;
  if (selectedId === undefined && firstUpload) setSelectedId(firstUpload.id);

  function renderUpload(upload: Upload): ReactNode {
    return (
      <Card
        tone="warning"
        title={upload.memberName}
        leading={<Avatar name={upload.memberName} />}
        trailing={
          <Text variant="caption" color="muted">
            {formatAge(upload.uploadedAt, now)}
          </Text>
        }
        selected={isWide && upload.id === selectedId}
        onPress={() =>
          isWide
            ? setSelectedId(upload.id)
            : navigate('ReviewUpload', { uploadId: upload.id, origin: 'queue' })
        }
      >
        <DetailRow icon="file-text" text={upload.typeName} />
        <DetailRow
          icon="calendar"
          text={describeExpiry(upload.expiresOn, timeZone)}
        />
      </Card>
    );
  }

  const list = (
    <PagedList
      query={queue}
      getKey={({ id }) => id}
      renderItem={renderUpload}
      empty={{
        icon: 'check-circle',
        title: 'No documents to check',
        message: 'New uploads from your workers appear here.',
      }}
    />
  );
  if (selectedId === undefined) return list;
  return (
    <SplitView
      list={list}
      detail={
        <UploadReview
          uploadId={selectedId}
          onReviewed={() => setSelectedId(queue.getNextId(selectedId))}
        />
      }
      placeholder={{
        icon: 'file-text',
        title: 'Choose an upload',
        message: 'Check it, then approve or reject it.',
      }}
    />
  );
}
