import { uploadEndpoints, type Upload } from '@rotaloom/core/contract/uploads';
import type { ReactNode } from 'react';
import { Button, QueryView } from '@/components/common';
import { useDownload, useImageSource } from '@/hooks';
import { formatFileSize } from './documentText';
import { ImagePreview } from './ImagePreview';

function StoredImage({ upload }: { upload: Upload }): ReactNode {
  const source = useImageSource(uploadEndpoints.downloadFile, {
    params: { id: upload.id },
  });
  return (
    <QueryView query={source}>
      {({ uri }) => (
        <ImagePreview
          uri={uri}
          label={`${upload.typeName} of ${upload.memberName}`}
        />
      )}
    </QueryView>
  );
}

/** Shows an image in place if `preview` is set. Any other file gets a button that opens it. */
export function StoredFile({
  upload,
  preview,
}: {
  upload: Upload;
  preview: boolean;
}): ReactNode {
  const { download, isPending } = useDownload(uploadEndpoints.downloadFile);
  const isPdf = upload.mime === 'application/pdf';
  if (preview && !isPdf) return <StoredImage upload={upload} />;
  return (
    <Button
      label={`Open ${isPdf ? 'PDF' : 'photo'} (${formatFileSize(upload.sizeBytes ?? 0)})`}
      icon={isPdf ? 'file-text' : 'image'}
      variant="tinted"
      loading={isPending}
      onPress={() => download({ params: { id: upload.id } })}
    />
  );
}
