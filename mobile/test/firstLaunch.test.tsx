import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import i18next from 'i18next';
import { Linking, Platform, Share, StyleSheet } from 'react-native';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { keyOf, queryClient } from '../src/data/cache';
import { installApp, launch, nativeViews, site, tap } from './support/app';
import { DENIED, GRANTED, INSETS, native } from './support/native';

installApp({ signedIn: false, mapKey: false });

test('the production entry goes from the splash screen to the offers', async () => {
  await launch();
  await tap('Browse jobs');
  expect(native.ExpoSplashScreen.hide).toHaveBeenCalled();
  fireEvent.press(await screen.findByText('Soudeur TIG (H/F)'));
  expect(await screen.findByText(/^Vous rejoignez une équipe/)).toBeVisible();
});

test('the header and the tabs keep clear of the status bar and the home bar', async () => {
  await launch('offers');
  await screen.findByRole('tab', { name: 'Offers' });
  const views = nativeViews('View');
  expect(views.find(({ props }) => props.role === 'tablist')).toHaveStyle({
    paddingBottom: INSETS.bottom,
  });
  const header = views.find(
    ({ props }) => StyleSheet.flatten(props.style)?.paddingTop === INSETS.top,
  );
  expect(header).toContainElement(screen.getByRole('heading', { name: 'Offers' }));
});

test('a build with no map key mounts no map, and keeps the address', async () => {
  await launch('offers/welder');
  expect(await screen.findByRole('button', { name: 'Check the journey' })).toBeVisible();
  expect(nativeViews('RNMaps')).toHaveLength(0);
  await tap('Back');
  await screen.findByRole('tab', { name: 'Offers' });
  expect(screen.queryByText('Map')).toBeNull();
});

test('Share hands the offer’s public page to the phone', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await launch('offers/welder');
  await tap('Share');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/^Soudeur TIG \(H\/F\) · Lyon\nhttp\S+\/offers\/welder$/),
  });
});

test('with location denied, "Near me" asks for a city', async () => {
  native.ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);
  await launch('offers');
  await tap('Near me');
  expect(await screen.findByText(/Type a city instead/)).toBeOnTheScreen();
});

test('with location allowed but switched off, it asks for a city too', async () => {
  native.ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  native.ExpoLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  native.ExpoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Location is off'));
  await launch('offers');
  await tap('Near me');
  expect(await screen.findByText(/Type a city instead/)).toBeOnTheScreen();
  expect(native.ExpoLocation.getCurrentPositionAsync).toHaveBeenCalled();
});

test.each(['welcome', 'sign-in', 'account'])('the privacy policy opens from %s', async (path) => {
  await launch(path);
  await tap('Privacy policy', 'link');
  expect(jest.mocked(Linking.openURL).mock.calls.splice(0)).toEqual([
    [`${site.url}/privacy?language=en`],
  ]);
});

test('signing in asks the server for a code', async () => {
  await launch('sign-in');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), `${Platform.OS}@exemple.test`);
  await tap('Send me a code');
  expect(await screen.findByText('Check your mail')).toBeOnTheScreen();
});

test('an app below the minimum version leads to its own store', async () => {
  const key = keyOf(accountRoutes.serverSettings, {});
  await launch('offers');
  await waitFor(() => expect(queryClient.getQueryData(key)).toBeDefined());
  queryClient.setQueryData(key, (settings) => ({ ...settings, minimumAppVersion: '1.0.1' }));
  await tap('Update');
  expect(screen.queryByRole('tab')).toBeNull();
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com',
      android: 'https://play.google.com/store/apps/details?id=fr.jalon.app',
    }),
  );
});

test('French counts zero as a singular, with no plural rules in the engine', async () => {
  await launch();
  const offers = (count: number) => i18next.t('search.count', { lng: 'fr', count, figure: count });
  expect([0, 1, 2].map(offers).join()).toMatch(/^0\soffre,1\soffre,2\soffres$/);
});
