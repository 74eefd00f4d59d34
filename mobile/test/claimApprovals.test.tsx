import { openShiftEndpoints } from '@rotaloom/core/contract/openShifts';
import { screen } from '@testing-library/react-native';
import { ClaimCard } from '@/components/openShifts/ClaimCard';
import { FakeApiClient } from './fakeApiClient';
import { pressButton, renderScreen } from './renderScreen';
import { createSample } from './sampleData';

test.each([
  {
    pressedLabel: 'Give shift',
    otherLabel: 'Reject',
    endpoint: openShiftEndpoints.approveClaim,
  },
  {
    pressedLabel: 'Reject',
    otherLabel: 'Give shift',
    endpoint: openShiftEndpoints.rejectClaim,
  },
])(
  '$otherLabel is disabled while $pressedLabel is pending',
  async ({ pressedLabel, otherLabel, endpoint }) => {
    const [claim] = createSample(openShiftEndpoints.listClaims).items;
    const api = new FakeApiClient().stubHandler(
      endpoint,
      () => new Promise<never>(() => {}),
    );
    await renderScreen(<ClaimCard claim={{ ...claim!, reasons: [] }} />, {
      api,
    });

    await pressButton(pressedLabel);

    expect(
      await screen.findByRole('button', { name: otherLabel, disabled: true }),
    ).toBeOnTheScreen();
  },
);
