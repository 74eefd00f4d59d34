import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { ImagePreview } from '@/components/documents/ImagePreview';
import { pressButton, renderScreen } from './renderScreen';

test('a zoomed image takes keyboard focus', async () => {
  await renderScreen(
    <ImagePreview uri="data:image/png;base64," label="First aid" />,
  );

  await pressButton('Zoom in');

  expect(screen.UNSAFE_getByType(ScrollView).props).toMatchObject({
    tabIndex: 0,
  });
});
