import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { ConfirmDialog, FormSheet } from '@/components/modals';
import { useApiForm } from '@/hooks';
import { pressButton, renderScreen } from './renderScreen';

function createPendingPromise() {
  return new Promise(() => undefined);
}

function PublishDialog({ onClose }: { onClose: () => void }) {
  return (
    <ConfirmDialog
      title="This week"
      confirmLabel="Publish"
      onConfirm={createPendingPromise}
      onClose={onClose}
    />
  );
}

function PublishSheet({ onClose }: { onClose: () => void }) {
  const form = useApiForm({
    schema: z.object({}),
    defaultValues: {},
    onSubmit: createPendingPromise,
  });
  return (
    <FormSheet
      title="This week"
      submitLabel="Publish"
      form={form}
      onClose={onClose}
    />
  );
}

async function requestClose() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  fireEvent(await screen.findByText('This week'), 'accessibilityEscape');
}

describe.each([
  { name: 'a confirmation', Modal: PublishDialog },
  { name: 'a form sheet', Modal: PublishSheet },
])('$name', ({ Modal }) => {
  it('closes on request before it is submitted', async () => {
    const onClose = jest.fn();
    await renderScreen(<Modal onClose={onClose} />);

    await requestClose();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('stays open while its request is pending', async () => {
    const onClose = jest.fn();
    await renderScreen(<Modal onClose={onClose} />);
    await pressButton('Publish');

    await requestClose();

    expect(onClose).not.toHaveBeenCalled();
  });
});
