import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/common';
import { useToast } from '@/hooks';

interface CallButtonProps {
  displayName: string;
  phone: string | null;
}

/** Renders nothing unless `phone`, which is free text, has a digit. */
export function CallButton({ displayName, phone }: CallButtonProps): ReactNode {
  const { showToast } = useToast();
  if (!phone || !/\d/.test(phone)) return null;
  const url = `tel:${phone.replace(/[^\d+]/g, '')}`;

  function startCall(): void {
    openURL(url).catch(() =>
      showToast(`This device cannot make calls. Dial ${phone}.`, {
        tone: 'info',
      }),
    );
  }

  return (
    <IconButton
      icon="phone"
      color="info-text"
      label={`Call ${displayName} on ${phone}`}
      onPress={startCall}
    />
  );
}
