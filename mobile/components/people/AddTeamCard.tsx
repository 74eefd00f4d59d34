import type { ReactNode } from 'react';
import { Button, Card, Text } from '@/components/common';
import { useAppNavigation } from '@/hooks';

/** Stands in for the empty state of People, which always lists the Admin. */
export function AddTeamCard(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <Card
      tone="info"
      title="Add your team"
      actions={
        <Button
          label="Import people"
          icon="upload"
          variant="tinted"
          size="small"
          onPress={() => navigate('Import', { kind: 'members' })}
        />
      }
    >
      <Text color="muted">
        It’s only you so far. Invite people one at a time, or bring everyone in
        from a spreadsheet.
      </Text>
    </Card>
  );
}
