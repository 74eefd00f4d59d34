import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { FormError, IconButton, MenuGroup, MenuRow } from '@/components/common';
import { useServices } from '@/contexts/ServicesContext';
import { useIsWide, useToast } from '@/hooks';
import type { PickedFile } from '@/services/filePicker';
import type { PhotoSource } from '@/services/uploadPicker';
import { AccessDeniedNotice } from './AccessDeniedNotice';
import { formatFileSize } from './documentText';
import { ImagePreview } from './ImagePreview';

interface FileInputProps {
  value: PickedFile | null;
  onChange: (file: PickedFile | null) => void;
  error: string | undefined;
}

function FileSources({
  onPick,
}: {
  onPick: (file: PickedFile) => void;
}): ReactNode {
  const { uploadPicker } = useServices();
  const { showError } = useToast();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  // A desktop browser opens the same file dialog for all three sources.
  const isDesktop = useIsWide() && Platform.OS === 'web';

  async function pickPhoto(source: PhotoSource): Promise<PickedFile | null> {
    const isGranted = await uploadPicker.requestAccess(source);
    setDeniedSource(isGranted ? null : source);
    return isGranted ? uploadPicker.pickPhoto(source) : null;
  }

  function handlePick(pick: Promise<PickedFile | null>): void {
    pick.then((file) => file && onPick(file), showError);
  }

  return (
    <>
      {deniedSource && (
        <AccessDeniedNotice
          source={deniedSource}
          onOpenSettings={() => uploadPicker.openSettings().catch(showError)}
          onPickFile={() => handlePick(uploadPicker.pickFile())}
        />
      )}
      <MenuGroup>
        {!isDesktop && (
          <MenuRow
            icon="camera"
            title="Take a photo"
            subtitle="Show all four corners"
            onPress={() => handlePick(pickPhoto('camera'))}
          />
        )}
        {!isDesktop && (
          <MenuRow
            icon="image"
            tone="accent"
            title="Choose a photo"
            subtitle="From your photo library"
            onPress={() => handlePick(pickPhoto('library'))}
          />
        )}
        <MenuRow
          icon="file-text"
          tone="success"
          title="Choose a file"
          subtitle="PDF, JPEG or PNG, up to 10 MB"
          onPress={() => handlePick(uploadPicker.pickFile())}
        />
      </MenuGroup>
    </>
  );
}

export function FileInput({
  value: file,
  onChange,
  error,
}: FileInputProps): ReactNode {
  if (!file || error) {
    return (
      <>
        <FormError message={error} />
        <FileSources onPick={onChange} />
      </>
    );
  }
  const isImage = file.mimeType.startsWith('image/');
  return (
    <>
      {isImage && (
        <ImagePreview uri={file.uri} label="Preview of the chosen photo" />
      )}
      <MenuGroup>
        <MenuRow
          icon={isImage ? 'image' : 'file-text'}
          title={file.name}
          subtitle={formatFileSize(file.sizeBytes)}
          trailing={
            <IconButton
              icon="x"
              label="Remove file"
              color="muted"
              onPress={() => onChange(null)}
            />
          }
        />
      </MenuGroup>
    </>
  );
}
