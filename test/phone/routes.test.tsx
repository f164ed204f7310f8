import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { readdirSync } from 'node:fs';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { cafeSample } from '../../dev/samples';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    {
      languageTag: 'de-DE',
      decimalSeparator: ',',
      digitGroupingSeparator: '.',
      regionCode: 'DE',
      currencyCode: 'EUR',
    },
  ],
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'standalone', expoConfig: jest.requireActual('../../app.json').expo },
}));
// Only Metro has require.context.
jest.mock('@/routes', () => {
  const files = jest
    .requireActual('node:fs')
    .readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx'));
  const keys = () => files.map((file) => `./${file.replaceAll('\\', '/')}`);
  return { routes: Object.assign((key) => jest.requireActual(`../../app/${key}`), { keys }) };
});

const ROUTES = {
  '/history': 'Two vanilla lattes',
  '/settings': 'Export backup',
  '/margin?id=latte': '70,3%',
  '/delivery?id=two-vanilla-lattes': '32,6%',
  '/target?id=banana-bread': '3,29',
  '/discount?id=half-price': '−53,5 pts',
  '/cost?id=latte-recipe': '0,8902',
  '/vat?id=grinder-repair': '25,00',
  '/ingredients': 'Whole milk',
  '/report?id=half-price': 'Shortfall 5,8%',
  '/paywall': 'Pro is unlocked',
  '/pro/simulation': '5.950,72',
  '/pro/comparison': 'Click and collect',
  '/pro/structure': 'Where it goes',
  '/pro/summary': '32,0%',
  '/nowhere': 'Page not found',
  '/': 'What do I keep from a sale?',
};

const go = (route) => act(async () => router.navigate(route));

beforeAll(async () => {
  const cafe = cafeSample();
  const data = { ...cafe, settings: { ...cafe.settings, proUnlocked: true } };
  await AsyncStorage.multiSet(Object.entries(data).map(([key, value]) => [key, JSON.stringify(value)]));
  jest.requireActual('../../index');
  jest.useFakeTimers();
});

beforeEach(async () => {
  jest.spyOn(console, 'error').mockClear();
  const [[App]] = registerRootComponent.mock.calls;
  render(<App />);
  await screen.findAllByRole('heading');
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

test('the release entry mounts every route', async () => {
  const routeFiles = readdirSync('app', { recursive: true }).filter((file) =>
    /(?<!_layout)\.tsx$/.test(file),
  );
  expect(Object.keys(ROUTES)).toHaveLength(routeFiles.length);
  for (const [route, text] of Object.entries(ROUTES)) {
    await go(route);
    expect(await screen.findByText(text)).toBeOnTheScreen();
    if (router.canDismiss()) await act(async () => router.dismissAll());
  }
});

test('NetInfo is told to make no requests, and without the native module the store is unavailable', async () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  await go('/settings');
  fireEvent.press(screen.getByText('Restore purchase'));
  expect(await screen.findByText('Store unavailable, try later.')).toBeOnTheScreen();
  expect(screen.getByText('Unlocked')).toBeOnTheScreen();
});

describe('with the keyboard open', () => {
  const hideKeyboard = () => act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  beforeEach(async () => {
    await go('/vat');
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } }));
  });

  afterEach(() => void hideKeyboard());

  test('the footer offers the next field', () => {
    expect(screen.getByLabelText('Next field')).toBeOnTheScreen();
  });

  test('Done dismisses the keyboard', () => {
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
    fireEvent.press(screen.getByText('Done'));
    expect(dismissSpy).toHaveBeenCalled();
  });

  test('Save returns to the footer when the keyboard closes', () => {
    expect(screen.queryByText('Save')).toBeNull();
    hideKeyboard();
    expect(screen.getByText('Save')).toBeOnTheScreen();
  });
});

test('three keystrokes produce one screen reader announcement', async () => {
  await go('/vat');
  AccessibilityInfo.announceForAccessibility.mockClear();
  for (const text of ['1', '12', '12,5']) fireEvent.changeText(screen.getByLabelText('Amount'), text);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  // The sample's default VAT rate is 20%.
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['With VAT 15,00 EUR']]);
});
