import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fill, renderApp, tap } from '@/testing/renderApp';

/** The size that a phone gives this text or field at its largest setting. */
const largest = ({ props }) => StyleSheet.flatten(props.style).fontSize * props.maxFontSizeMultiplier;

test('a form doubles its text, its footer grows by half, and a long figure stays within the width', async () => {
  await renderApp();
  await tap('Materials');
  await tap('Add material');
  await fill({ 'Purchase price': '2', 'Package quantity': '1' });
  expect(largest(screen.getByText('Purchase price'))).toBe(32);
  expect(largest(screen.getByLabelText('Purchase price'))).toBe(32);
  expect(largest(screen.getByText('Save'))).toBe(24);
  expect(largest(screen.getByTestId('headline'))).toBe(30);

  await fill({ 'Purchase price': '9999999999999.99' });
  expect(screen.getByTestId('headline')).toHaveTextContent('9,999,999,999,999.99 / g');
  expect(largest(screen.getByTestId('headline'))).toBeLessThan(21);
});
