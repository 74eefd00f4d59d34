import {
  documentEndpoints,
  type DocumentAssignment,
} from '@rotaloom/core/contract/documents';
import { uploadEndpoints } from '@rotaloom/core/contract/uploads';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import {
  DateField,
  FormCard,
  FormScreen,
  Notice,
  ProgressBar,
  QueryScreen,
} from '@/components/common';
import { FileInput } from '@/components/documents/FileInput';
import {
  createExpirySchema,
  pickedFileSchema,
} from '@/components/documents/uploadSchemas';
import {
  useApiForm,
  useApiMutation,
  useApiQuery,
  useAppNavigation,
  useField,
  useMembership,
  useRouteParams,
} from '@/hooks';
import { formatDate, getToday } from '@/utils/format';

function UploadNotice({
  document,
}: {
  document: DocumentAssignment;
}): ReactNode {
  const { currentUpload, complianceStatus, coveredUntil } = document;
  if (currentUpload?.reviewNote)
    return (
      <Notice
        tone="warning"
        title="Why the last one was not accepted"
        message={currentUpload.reviewNote}
      />
    );
  if (complianceStatus !== 'compliant' && complianceStatus !== 'expiring')
    return null;
  const until = coveredUntil ? ` until ${formatDate(coveredUntil)}` : '';
  return (
    <Notice
      tone="info"
      message={`The approved document still counts${until}, so renewing early costs no shifts.`}
    />
  );
}

function UploadForm({ document }: { document: DocumentAssignment }): ReactNode {
  const { memberId, timeZone } = useMembership();
  const { goBack } = useAppNavigation();
  const [progress, setProgress] = useState<number | null>(null);
  const createUpload = useApiMutation(uploadEndpoints.create, {
    successMessage: 'Sent for approval',
  });
  const today = getToday(timeZone);
  const form = useApiForm({
    schema: z.object({
      file: pickedFileSchema,
      expiresOn: createExpirySchema(document, today),
    }),
    defaultValues: { file: null, expiresOn: '' },
    async onSubmit({ file, ...body }) {
      setProgress(0);
      await createUpload
        .mutateAsync({
          params: { id: document.id },
          body,
          file,
          onProgress: setProgress,
        })
        .finally(() => setProgress(null));
      goBack();
    },
  });
  const fileField = useField(form.control, 'file');

  return (
    <FormScreen
      title={`Upload ${document.typeName}`}
      subtitle={
        document.memberId === memberId
          ? undefined
          : `For ${document.memberName}`
      }
      form={form}
      submitLabel="Send for approval"
    >
      <UploadNotice document={document} />
      <FileInput
        value={fileField.value}
        error={fileField.error}
        onChange={(file) =>
          form.setValue('file', file, {
            shouldValidate: file !== null,
            shouldDirty: true,
          })
        }
      />
      {progress !== null && (
        <ProgressBar label="Upload progress" fraction={progress} />
      )}
      <FormCard>
        <DateField
          control={form.control}
          name="expiresOn"
          label={
            document.expiryRequired ? 'Expiry date' : 'Expiry date (optional)'
          }
          hint="As shown on the document."
          minDate={today}
          clearable={!document.expiryRequired}
        />
      </FormCard>
    </FormScreen>
  );
}

export function UploadScreen(): ReactNode {
  const { documentId } = useRouteParams<'Upload'>();
  const query = useApiQuery(documentEndpoints.get, {
    params: { id: documentId },
  });
  return (
    <QueryScreen title="Upload" query={query}>
      {(document) => <UploadForm key={documentId} document={document} />}
    </QueryScreen>
  );
}
