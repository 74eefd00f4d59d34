import { calendarEndpoints } from '@rotaloom/core/contract/calendar';
import { useState, type ReactNode } from 'react';
import {
  Button,
  ButtonRow,
  Card,
  DetailRow,
  QueryView,
  Screen,
} from '@/components/common';
import { CalendarLinkCard } from '@/components/exports/CalendarLinkCard';
import { ConfirmDialog } from '@/components/modals';
import { useApiMutation, useApiQuery, useDisclosure } from '@/hooks';

export function CalendarFeedScreen(): ReactNode {
  const status = useApiQuery(calendarEndpoints.getStatus, {});
  const createLink = useApiMutation(calendarEndpoints.create);
  const removeLink = useApiMutation(calendarEndpoints.remove);
  const replaceDialog = useDisclosure();
  const removeDialog = useDisclosure();
  // The server stores only a hash, so the link can be shown only straight after it is made.
  const [link, setLink] = useState<{ url: string } | null>(null);

  const activeButtons = (
    <ButtonRow>
      <Button
        label="Turn off"
        variant="secondary"
        onPress={removeDialog.open}
      />
      <Button label="New link" variant="tinted" onPress={replaceDialog.open} />
    </ButtonRow>
  );
  const createButton = (
    <Button
      label="Make my link"
      icon="link"
      loading={createLink.isPending}
      onPress={() => createLink.mutate({}, { onSuccess: setLink })}
    />
  );

  return (
    <Screen title="Calendar link" width="narrow">
      {link && <CalendarLinkCard url={link.url} />}
      <QueryView query={status}>
        {({ createdAt }) => (
          <Card
            tone={createdAt ? 'success' : 'info'}
            title="Your shifts in your calendar"
            badge={
              createdAt
                ? { label: 'On', tone: 'success' }
                : { label: 'Off', tone: 'neutral' }
            }
            actions={createdAt ? activeButtons : createButton}
          >
            <DetailRow
              icon="calendar"
              text="Works with Apple, Google and Outlook"
            />
            <DetailRow
              icon="refresh-cw"
              text="Changes follow, though some calendars take up to a day"
            />
            <DetailRow icon="eye-off" text="Never shows your pay" />
          </Card>
        )}
      </QueryView>
      {replaceDialog.isOpen && (
        <ConfirmDialog
          title="Make a new link?"
          message="Calendars that use your old link will stop updating."
          confirmLabel="Make new link"
          onConfirm={() => createLink.mutateAsync({}).then(setLink)}
          onClose={replaceDialog.close}
        />
      )}
      {removeDialog.isOpen && (
        <ConfirmDialog
          title="Turn off your link?"
          message="Calendars that use it will stop updating."
          confirmLabel="Turn off link"
          destructive
          onConfirm={() => removeLink.mutateAsync({}).then(() => setLink(null))}
          onClose={removeDialog.close}
        />
      )}
    </Screen>
  );
}
