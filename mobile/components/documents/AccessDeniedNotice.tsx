import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, ButtonRow, Card, Text } from '@/components/common';
import type { PhotoSource } from '@/services/uploadPicker';

interface AccessDeniedNoticeProps {
  source: PhotoSource;
  onOpenSettings: () => void;
  onPickFile: () => void;
}

const TITLES: Record<PhotoSource, string> = {
  camera: 'Camera access is off',
  library: 'Photo access is off',
};

const SETTINGS_STEPS = Platform.select<Record<PhotoSource, string>>({
  android: {
    camera: 'Tap Permissions, then Camera, and allow it.',
    library: 'Tap Permissions, then Files and media, and allow it.',
  },
  default: {
    camera: 'Turn on Camera.',
    library: 'Tap Photos and allow access.',
  },
});

export function AccessDeniedNotice({
  source,
  onOpenSettings,
  onPickFile,
}: AccessDeniedNoticeProps): ReactNode {
  const steps = [
    'Open Rotaloom in your phone’s settings.',
    SETTINGS_STEPS[source],
    'Come back here and try again.',
  ];
  return (
    <Card
      tone="warning"
      title={TITLES[source]}
      actions={
        <ButtonRow>
          <Button label="Use a file" variant="secondary" onPress={onPickFile} />
          <Button label="Open settings" onPress={onOpenSettings} />
        </ButtonRow>
      }
    >
      {steps.map((step, index) => (
        <Text key={step} color="muted">{`${index + 1}. ${step}`}</Text>
      ))}
    </Card>
  );
}
