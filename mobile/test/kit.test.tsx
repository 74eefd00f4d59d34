import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import {
  DateField,
  DateTimeInput,
  Figure,
  SelectInput,
  TextField,
} from '@/components/common';
import { FormSheet, ReasonDialog, Sheet } from '@/components/modals';
import { RouteFrame } from '@/components/shell/RouteFrame';
import { useApiForm, useApiMutation, useDisclosure } from '@/hooks';
import { ConnectionError } from '@/services/apiErrors';
import { FakeApiClient } from './fakeApiClient';
import { pressButton, renderScreen } from './renderScreen';

function NameSheet({ onClose }: { onClose: () => void }) {
  const createLocation = useApiMutation(locationEndpoints.create);
  const form = useApiForm({
    schema: locationEndpoints.create.body,
    defaultValues: { name: '' },
    onSubmit: (body) => createLocation.mutateAsync({ body }),
  });
  return (
    <FormSheet title="Location" form={form} submitLabel="Add" onClose={onClose}>
      <TextField control={form.control} name="name" label="Name" />
    </FormSheet>
  );
}

async function renderFilledSheet(api = new FakeApiClient()) {
  const onClose = jest.fn();
  await renderScreen(<NameSheet onClose={onClose} />, { api });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Elm House');
  return { api, onClose };
}

function DateSheet() {
  const form = useApiForm({
    schema: z.object({ date: z.iso.date() }),
    defaultValues: { date: '' },
    onSubmit: jest.fn(),
  });
  return (
    <FormSheet title="Expiry" form={form} submitLabel="Add" onClose={jest.fn()}>
      <DateField control={form.control} name="date" label="Date" />
    </FormSheet>
  );
}

describe('a form', () => {
  test('reports an invalid field that cannot take focus beside its submit button', async () => {
    await renderScreen(<DateSheet />);
    await pressButton('Add');
    expect(
      await screen.findByText('Check the highlighted fields.'),
    ).toBeOnTheScreen();
  });

  test('reports an invalid text field only beside that field', async () => {
    await renderScreen(<NameSheet onClose={jest.fn()} />);
    await pressButton('Add');
    await screen.findByText('Enter a name');
    expect(screen.queryByText('Check the highlighted fields.')).toBeNull();
  });

  test('says "Connection needed" offline and keeps its values', async () => {
    const { api } = await renderFilledSheet();
    api.isOffline = true;
    await pressButton('Add');
    expect(await screen.findByText(/^Connection needed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Elm House');
  });

  test("marks the field that the server's error names", async () => {
    await renderFilledSheet(
      new FakeApiClient().stubError(locationEndpoints.create, {
        status: 400,
        errors: { name: 'Name in use' },
      }),
    );
    await pressButton('Add');
    expect(await screen.findByText('Name in use')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveProp('aria-invalid', true);
  });

  test("shows the server's error for a field that it does not render", async () => {
    await renderFilledSheet(
      new FakeApiClient().stubError(locationEndpoints.create, {
        status: 400,
        errors: { timeZone: 'Choose a time zone' },
      }),
    );
    await pressButton('Add');
    expect(await screen.findByText('Choose a time zone')).toBeOnTheScreen();
  });

  test('reuses its idempotency key after a timeout', async () => {
    const { api } = await renderFilledSheet(
      new FakeApiClient().stubHandler(locationEndpoints.create, () =>
        Promise.reject(new ConnectionError('timeout')),
      ),
    );
    await pressButton('Add');
    await screen.findByText(/took too long/);
    await pressButton('Add');
    const [first, second] = api.listRequests(locationEndpoints.create);
    expect(first?.idempotencyKey).toEqual(expect.any(String));
    expect(second?.idempotencyKey).toBe(first?.idempotencyKey);
  });

  test('asks before it discards typed text', async () => {
    const { onClose } = await renderFilledSheet();
    await pressButton('Close');
    expect(onClose).not.toHaveBeenCalled();
    await pressButton('Discard');
    expect(onClose).toHaveBeenCalled();
  });
});

test('a sheet that replaces another is presented', async () => {
  function SheetSequence() {
    const second = useDisclosure();
    return second.isOpen ? (
      <Sheet key="second" title="Second" onClose={second.close} />
    ) : (
      <Sheet title="First" onClose={second.open} />
    );
  }
  await renderScreen(<SheetSequence />);
  await pressButton('Close');
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('a reason dialog requires a reason', async () => {
  const onConfirm = jest.fn();
  await renderScreen(
    <ReasonDialog
      title="Reject?"
      confirmLabel="Reject"
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />,
  );
  await pressButton('Reject');
  expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a picker filters its options by the search text', async () => {
  const options = Array.from({ length: 30 }, (_, index) => ({
    value: `id-${index}`,
    label: `Ward ${index}`,
  }));
  const onChange = jest.fn();
  await renderScreen(
    <SelectInput
      label="Location"
      options={options}
      values={[]}
      onChange={onChange}
    />,
  );
  await pressButton('Location: Choose');
  fireEvent.changeText(screen.getByLabelText('Search'), 'ward 27');
  fireEvent.press(screen.getByRole('radio'));
  expect(onChange).toHaveBeenCalledWith(['id-27']);
});

test.each([
  ['date', '2027-03-01'],
  ['time', '00:30'],
] as const)("the platform's %s picker yields %s", async (mode, expected) => {
  const openAndroidPicker = jest.mocked(DateTimePickerAndroid.open);
  const onChange = jest.fn();
  const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
  const pickedDate = new Date(2027, 2, 1, 0, 30);
  await renderScreen(
    <DateTimeInput label="Start" mode={mode} value="" onChange={onChange} />,
  );
  await pressButton('Start: Choose');
  if (Platform.OS === 'android') {
    act(() =>
      openAndroidPicker.mock.lastCall?.[0].onValueChange?.(event, pickedDate),
    );
  } else {
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      event,
      pickedDate,
    );
    await pressButton('Done');
  }
  expect(onChange).toHaveBeenCalledWith(expected);
});

test('a screen that throws offers a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  function BrokenScreen(): never {
    throw new Error('Render failed');
  }
  const { onNavigate } = await renderScreen(
    <RouteFrame kind="page">
      <BrokenScreen />
    </RouteFrame>,
  );
  await pressButton('Go back');
  expect(onNavigate).toHaveBeenCalledWith('Home', undefined);
  consoleError.mockRestore();
});

test.each([
  [0, 'Open places'],
  [1, 'Open place'],
  [2, 'Open places'],
])('a figure of %i is labelled "%s"', async (value, expectedLabel) => {
  await renderScreen(
    <Figure value={value} label="Open places" singularLabel="Open place" />,
  );
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
