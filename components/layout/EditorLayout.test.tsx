import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, ScrollView, TextInput } from 'react-native';
import { renderApp, settled, tap } from '@/testing/renderApp';

const layoutOf = (height: number) => ({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 320, height } } });

test('the form ends where the keyboard begins, and the field being edited scrolls above it', async () => {
  await renderApp();
  await tap('Materials');
  await tap('Add material');

  // The window is 640 high, and the header leaves the form 576 of it.
  const avoiding = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .find(({ props }) => 'keyboardVerticalOffset' in props)!;
  const [padded] = avoiding.findAll((node) => typeof node.type === 'string');
  await settled(() => fireEvent(avoiding.parent!, 'layout', layoutOf(576)));
  await settled(() => fireEvent(padded!, 'layout', layoutOf(576)));

  const notes = { measureLayout: (_: unknown, report: (...box: number[]) => void) => report(0, 500, 288, 88) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(notes as never);
  fireEvent(screen.getByLabelText('Notes'), 'focus');
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await settled(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 380, height: 260 } }));
  expect(padded).toHaveStyle({ paddingBottom: 260 });

  const scroll = avoiding.findByType(ScrollView);
  fireEvent(scroll, 'layout', layoutOf(210));
  // The field ends at 588, and 44 more for its error must fit in the 210 that are left.
  expect(scroll.instance.scrollTo).toHaveBeenLastCalledWith({ y: 422, animated: false });
});
