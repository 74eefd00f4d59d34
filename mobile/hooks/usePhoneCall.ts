import { openURL } from 'expo-linking';
import { useToast } from '@/contexts/ToastContext';

export function usePhoneCall(): (phoneNumber: string) => void {
  const { showToast } = useToast();
  return (phoneNumber) => {
    openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`).catch(() =>
      showToast(`This device cannot make calls. Dial ${phoneNumber}.`, {
        tone: 'info',
      }),
    );
  };
}
