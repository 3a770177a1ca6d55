import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { emitFrom, installApp, launch, nativeView, pressBack, tap, onAndroid } from './support/app';
import { INSETS, native } from './support/native';

installApp({ signedIn: true, mapKey: true });

/** The views around this one that wait to be told their size, innermost first. */
function measuredAround(view) {
  const found = [];
  for (let at = view.parent; at; at = at.parent)
    if (at.type === 'View' && at.props.onLayout) found.push(at);
  return found;
}

test('a form’s button stays above the home bar, and rises with the keyboard', async () => {
  await launch('profile');
  const [body] = measuredAround(await screen.findByRole('button', { name: 'Save' }));
  const [header] = measuredAround(screen.getByRole('heading', { name: 'My profile' }));
  const [top, bottom, keyboardTop] = [INSETS.top + 59, 844 - INSETS.bottom, 500];
  const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).parent;
  expect(StyleSheet.flatten(frame.props.style).paddingBottom).toBe(INSETS.bottom);

  emitFrom(header, 'onLayout', { layout: { height: top } });
  emitFrom(body, 'onLayout', { layout: { y: 0, height: bottom - top } });
  const endCoordinates = { screenY: keyboardTop, height: 844 - keyboardTop };
  DeviceEventEmitter.emit(onAndroid ? 'keyboardDidShow' : 'keyboardWillShow', { endCoordinates });
  await waitFor(() => expect(body).toHaveStyle({ paddingBottom: bottom - keyboardTop }));
});

test('a sheet closes the keyboard as it opens, and its own field takes the focus and gives it up', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await launch('advances');
  await tap(/an advance/);
  expect(dismiss).toHaveBeenCalledTimes(1);
  const amount = await screen.findByLabelText(/^Amount/);
  fireEvent(amount, 'focus', { nativeEvent: { target: 1 } });
  fireEvent.changeText(amount, '120,50');
  fireEvent(amount, 'blur', { nativeEvent: { target: 1 } });
  expect(await screen.findByDisplayValue('120,50')).toBeOnTheScreen();
});

if (onAndroid) {
  test('the date picker is the system’s dialog, and dismissing it changes nothing', async () => {
    const day = new Date(2031, 4, 3).getTime();
    native.RNCDatePicker.open
      .mockResolvedValueOnce({ action: 'dateSetAction', timestamp: day })
      .mockResolvedValueOnce({ action: 'dismissedAction' });
    await launch('leave/new');
    await tap('First day');
    await tap('Last day, 3 May 2031');
    expect(native.RNCDatePicker.open.mock.lastCall[0]).toMatchObject({
      value: day,
      minimumDate: day,
    });
    expect(await screen.findAllByText('3 May 2031')).toHaveLength(2);
  });

  test('the back button closes a sheet, then leaves the screen', async () => {
    await launch('advances');
    await tap(/an advance/);
    await screen.findByLabelText(/^Amount/);
    pressBack();
    expect(screen.queryByLabelText(/^Amount/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
    pressBack();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  test('the back button asks before typed text is lost, and then closes the question', async () => {
    await launch('profile');
    fireEvent.changeText(await screen.findByLabelText('First name'), 'Nadia');
    await screen.findByDisplayValue('Nadia');
    pressBack();
    await screen.findByText('Leave without saving?');
    pressBack();
    expect(screen.queryByText('Leave without saving?')).toBeNull();
    expect(screen.getByDisplayValue('Nadia')).toBeOnTheScreen();
  });
} else {
  test('the date picker fits a 320-point phone, and takes a day once it is confirmed', async () => {
    await launch('leave/new');
    await tap('First day');
    const picker = await nativeView('RNDateTimePicker');
    const [calendar, room] = measuredAround(picker);
    emitFrom(calendar, 'onLayout', { layout: { width: 330 } });
    emitFrom(room, 'onLayout', { layout: { width: 254 } });
    expect(calendar).toHaveStyle({ transform: [{ scale: 254 / 330 }] });

    emitFrom(picker, 'onChange', { timestamp: new Date(2031, 4, 3, 23, 30).getTime() });
    await tap('Choose');
    expect(await screen.findByRole('button', { name: 'First day, 3 May 2031' })).toBeOnTheScreen();
  });
}
