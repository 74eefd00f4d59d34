import type { ReactNode } from 'react';
import { MenuRow } from '@/components/common';
import { useAppNavigation } from '@/hooks';

export function DeleteAccountRow(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <MenuRow
      icon="trash-2"
      tone="danger"
      title="Delete account"
      subtitle="Leave Rotaloom for good"
      onPress={() => navigate('DeleteAccount')}
    />
  );
}
