import { uploadEndpoints, type Upload } from '@rotaloom/core/contract/uploads';
import { getLocalDate } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { Button, Card, DetailRow } from '@/components/common';
import { ReasonDialog } from '@/components/modals';
import {
  useApiMutation,
  useAppNavigation,
  useDisclosure,
  useMembership,
} from '@/hooks';
import { formatDate } from '@/utils/format';
import {
  describeExpiry,
  describeUploadTime,
  UPLOAD_BADGES,
} from './documentText';
import { ReasonQuote } from './ReasonQuote';
import { StoredFile } from './StoredFile';

interface UploadCardProps {
  upload: Upload;
  /** The current upload shows its image, and leaves its review note to the document's card. */
  isCurrent?: boolean;
  canReview: boolean;
}

function RevokeButton({ upload }: { upload: Upload }): ReactNode {
  const dialog = useDisclosure();
  const revokeUpload = useApiMutation(uploadEndpoints.revoke, {
    successMessage: 'Approval revoked',
  });
  return (
    <>
      <Button
        label="Revoke approval"
        variant="dangerTinted"
        size="small"
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ReasonDialog
          title="Revoke this approval?"
          message="This upload stops counting at once. Booked shifts that need it are flagged, not cancelled."
          hint={`${upload.memberName} will see this.`}
          confirmLabel="Revoke"
          destructive
          onConfirm={(reason) =>
            revokeUpload.mutateAsync({
              params: { id: upload.id },
              body: { reason },
            })
          }
          onClose={dialog.close}
        />
      )}
    </>
  );
}

export function UploadCard({
  upload,
  isCurrent = false,
  canReview,
}: UploadCardProps): ReactNode {
  const { timeZone } = useMembership();
  const { navigate } = useAppNavigation();
  const { status, reviewerName, reviewedAt } = upload;
  const badge = UPLOAD_BADGES[status];
  const hasFile = upload.fileId !== null;
  const isReviewable = canReview && status === 'submitted';
  const isRevocable = canReview && status === 'approved';

  return (
    <Card
      title={describeUploadTime(upload, timeZone)}
      badge={badge}
      actions={
        (hasFile || isRevocable) && (
          <>
            {hasFile && <StoredFile upload={upload} preview={isCurrent} />}
            {isReviewable && (
              <Button
                label="Review"
                onPress={() =>
                  navigate('ReviewUpload', { uploadId: upload.id })
                }
              />
            )}
            {isRevocable && <RevokeButton upload={upload} />}
          </>
        )
      }
    >
      {!isCurrent && <ReasonQuote reason={upload.reviewNote} />}
      <DetailRow
        icon="calendar"
        text={describeExpiry(upload.expiresOn, timeZone)}
      />
      {reviewedAt !== null && (
        <DetailRow
          icon="user"
          text={`${badge.label} by ${reviewerName ?? 'a former member'}, ${formatDate(getLocalDate(reviewedAt, timeZone), 'medium')}`}
        />
      )}
      {!hasFile && <DetailRow icon="file-minus" text="No file held" />}
    </Card>
  );
}
