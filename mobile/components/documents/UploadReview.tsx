import { uploadEndpoints, type Upload } from '@rotaloom/core/contract/uploads';
import type { ReactNode } from 'react';
import { z } from 'zod';
import {
  Button,
  ButtonRow,
  Card,
  DateField,
  FormCard,
  FormError,
  Notice,
  QueryView,
  Screen,
  Section,
  Text,
} from '@/components/common';
import { ReasonDialog } from '@/components/modals';
import {
  useAllPages,
  useApiForm,
  useApiMutation,
  useApiQuery,
  useDebouncedValue,
  useDisclosure,
  useMembership,
} from '@/hooks';
import { formatDate, getToday } from '@/utils/format';
import { describeUploadTime } from './documentText';
import { StoredFile } from './StoredFile';
import { UploadCard } from './UploadCard';
import { createExpirySchema } from './uploadSchemas';

const DOUBLE_TAP_MS = 500;

interface UploadReviewProps {
  uploadId: string;
  onReviewed: () => void;
}

function EarlierUploads({ upload }: { upload: Upload }): ReactNode {
  const { data: uploads = [] } = useAllPages(uploadEndpoints.listForDocument, {
    params: { id: upload.documentAssignmentId },
  });
  const earlierUploads = uploads.filter(({ id }) => id !== upload.id);
  if (earlierUploads.length === 0) return null;
  return (
    <Section title="Earlier uploads">
      {earlierUploads.map((earlierUpload) => (
        <UploadCard
          key={earlierUpload.id}
          upload={earlierUpload}
          canReview={false}
        />
      ))}
    </Section>
  );
}

interface ReviewFormProps {
  upload: Upload;
  canApprove: boolean;
  onReviewed: () => void;
}

function ReviewForm({
  upload,
  canApprove,
  onReviewed,
}: ReviewFormProps): ReactNode {
  const { timeZone } = useMembership();
  const { memberName, typeName } = upload;
  const params = { id: upload.id };
  const rejectDialog = useDisclosure();
  const approveUpload = useApiMutation(uploadEndpoints.approve, {
    successMessage: `Approved ${typeName} for ${memberName}`,
  });
  const rejectUpload = useApiMutation(uploadEndpoints.reject, {
    successMessage: `Rejected ${typeName} for ${memberName}`,
  });
  const today = getToday(timeZone);
  const form = useApiForm({
    schema: z.object({ expiresOn: createExpirySchema(upload, today) }),
    defaultValues: { expiresOn: upload.expiresOn ?? '' },
    onSubmit: (body) =>
      approveUpload.mutateAsync({ params, body }).then(onReviewed),
  });

  return (
    <Screen
      title={memberName}
      subtitle={`${typeName} · ${describeUploadTime(upload, timeZone)}`}
      width="narrow"
      footer={
        <>
          <FormError message={form.errorMessage} />
          <ButtonRow>
            <Button
              label="Reject"
              variant="secondary"
              disabled={form.isSubmitting}
              onPress={rejectDialog.open}
            />
            <Button
              label="Approve"
              disabled={!canApprove}
              loading={form.isSubmitting}
              onPress={form.submit}
            />
          </ButtonRow>
        </>
      }
    >
      {upload.mime === 'application/pdf' ? (
        <Card
          tone="warning"
          title="Sent as a PDF"
          actions={<StoredFile upload={upload} preview={false} />}
        >
          <Text color="muted">
            Open it, and check the name and dates before you decide.
          </Text>
        </Card>
      ) : (
        <StoredFile upload={upload} preview />
      )}
      <FormCard>
        <DateField
          control={form.control}
          name="expiresOn"
          label="Expiry date"
          hint={`They entered ${upload.expiresOn ? formatDate(upload.expiresOn) : 'no date'}. Correct it if the document differs.`}
          minDate={today}
          clearable={!upload.expiryRequired}
        />
      </FormCard>
      <EarlierUploads upload={upload} />
      {rejectDialog.isOpen && (
        <ReasonDialog
          title={`Reject ${typeName}?`}
          hint={`${memberName} will see this, so say what to fix.`}
          placeholder="For example: the date is cut off"
          confirmLabel="Reject"
          destructive
          onConfirm={(reason) =>
            rejectUpload
              .mutateAsync({ params, body: { reason } })
              .then(onReviewed)
          }
          onClose={rejectDialog.close}
        />
      )}
    </Screen>
  );
}

export function UploadReview({
  uploadId,
  onReviewed,
}: UploadReviewProps): ReactNode {
  const query = useApiQuery(uploadEndpoints.get, { params: { id: uploadId } });
  // Without the delay, a double tap would also approve the next upload, unseen.
  const canApprove = useDebouncedValue(uploadId, DOUBLE_TAP_MS) === uploadId;
  if (query.data?.status === 'submitted')
    return (
      <ReviewForm
        key={uploadId}
        upload={query.data}
        canApprove={canApprove}
        onReviewed={onReviewed}
      />
    );
  return (
    <Screen
      title={query.data?.memberName ?? 'Review'}
      subtitle={query.data?.typeName}
      width="narrow"
    >
      <QueryView query={query}>
        {(upload) => (
          <>
            <Notice
              tone="info"
              message="This upload no longer needs a review."
            />
            <UploadCard upload={upload} canReview />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
