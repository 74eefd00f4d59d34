import { screen } from '@testing-library/react-native';
import { CallButton } from '@/components/people/CallButton';
import { renderScreen } from './renderScreen';

test.each([
  { phone: '07700 900123', buttonCount: 1 },
  { phone: 'n/a', buttonCount: 0 },
  { phone: null, buttonCount: 0 },
])(
  'the phone number $phone has $buttonCount call buttons',
  async ({ phone, buttonCount }) => {
    await renderScreen(<CallButton displayName="Ann Ash" phone={phone} />);

    expect(screen.queryAllByRole('button')).toHaveLength(buttonCount);
  },
);
