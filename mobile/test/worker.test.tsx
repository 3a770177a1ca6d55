import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setTimeout as pause } from 'node:timers/promises';
import { Linking } from 'react-native';
import { SCREEN_PATHS } from '@shared/links';
import { queryClient } from '../src/data/cache';
import {
  emitFrom,
  installApp,
  launch,
  nativeView,
  nativeViews,
  receiveLink,
  site,
  tap,
  worker,
  onAndroid,
} from './support/app';
import { createEvent, DENIED, native } from './support/native';

installApp({ signedIn: true, mapKey: true });

test('every screen that a plain link opens renders, with the server’s answers', async () => {
  native.ExpoLocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(1);
  native.ExpoLocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });
  const destinations = Object.values(require('../src/screens')).flatMap(({ tabs, screens }) =>
    Object.entries({ ...tabs, ...screens }),
  );
  for (const [name, { getComponent }] of destinations) {
    const path = SCREEN_PATHS[name];
    if (/:|sign-in/.test(path)) continue;
    await launch(path);
    const isItsScreen = ({ type }) => type.name === getComponent().name;
    await waitFor(() =>
      expect([path, screen.UNSAFE_root.findAll(isItsScreen).length]).toEqual([path, 1]),
    );
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    expect(screen.queryByText(/Something went wrong|could not be loaded/)).toBeNull();
    screen.unmount();
  }
}, 600_000);

describe('reporting a bug', () => {
  async function report() {
    await launch('account');
    await screen.findByText('Report a bug');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await tap(/Report a bug/);
  }

  test('it opens the composer with the version', async () => {
    native.ExpoMailComposer.isAvailableAsync.mockResolvedValue(true);
    await report();
    await waitFor(() => expect(native.ExpoMailComposer.composeAsync).toHaveBeenCalled());
    expect(native.ExpoMailComposer.composeAsync.mock.lastCall[0]).toMatchObject({
      recipients: ['aide@agence.example'],
      body: expect.stringContaining('Jalon 1.0.0 (7)'),
    });
  });

  test('with no mail app, it gives the address to copy', async () => {
    native.ExpoMailComposer.isAvailableAsync.mockResolvedValue(false);
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    await report();
    expect(await screen.findByText(/Write to aide@agence.example/)).toBeOnTheScreen();
    await tap(/^Copy/);
    await screen.findByText(/copied/);
    expect(native.ExpoClipboard.setStringAsync).toHaveBeenCalledWith('aide@agence.example', {});
  });
});

test('the link of a mail opens its contract, whether or not the app is running', async () => {
  await launch(worker.contractLink.replace('jalon://', ''));
  await screen.findByRole('button', { name: 'Read and sign' });
  screen.unmount();

  await launch('account');
  await screen.findByText('Report a bug');
  receiveLink(worker.contractLink);
  expect(await screen.findByRole('button', { name: 'Read and sign' })).toBeOnTheScreen();
});

test('a shift goes to the phone’s calendar, once that is allowed', async () => {
  native.CalendarNext.requestCalendarPermissions.mockResolvedValueOnce(DENIED);
  await launch(`assignments/${worker.assignmentId}`);
  await tap('Add to my calendar');
  await screen.findByRole('button', { name: 'Open settings' });
  await tap('Add to my calendar');
  await screen.findByRole('button', { name: 'In your calendar' });
  expect(createEvent.mock.calls).toMatchObject([
    [{ title: expect.stringMatching(/^Cariste/), alarms: [{ relativeOffset: -60 }] }],
  ]);
});

test('what the agency does reaches the open screen, through Expo’s fetch', async () => {
  const { id, workerRef, ref } = worker.toWithdraw;
  await launch(`contracts/${id}`);
  await screen.findByRole('button', { name: 'Read and sign' });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await fetch(`${site.url}/agency/v1/workers/${workerRef}/contracts/${ref}/withdrawal`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${site.agencyKey}` },
  });
  expect(await screen.findByText(/The agency has withdrawn this contract/)).toBeOnTheScreen();
});

test.each([
  ['a map that has loaded stays', true],
  ['a map that never loads gives way to the list', false],
])('%s', async (_name, loads) => {
  await launch('offers');
  await screen.findByText('Soudeur TIG (H/F)');
  // The pins come from the server first, so the clock has to run meanwhile.
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  fireEvent.press(screen.getByText('Map'));
  while (nativeViews('RNMaps').length === 0) await pause(50);
  const map = await nativeView(onAndroid ? 'RNMapsMapView' : 'RNMapsGoogleMapView');
  expect(map.props.initialRegion.latitude).toBeCloseTo(45.76, 1);
  emitFrom(map, 'onMapReady');
  // Older versions drew iOS's pins with a view of the old architecture, which may not show.
  expect(nativeViews(onAndroid ? 'RNMapsMarker' : 'RNMapsGoogleMarker')).toHaveLength(1);
  if (loads) emitFrom(map, 'onMapLoaded');
  act(() => jest.advanceTimersByTime(15_000));
  expect(nativeViews('RNMaps').length > 0).toBe(loads);
  expect(screen.queryByText(/The map could not be loaded/) === null).toBe(loads);
});
