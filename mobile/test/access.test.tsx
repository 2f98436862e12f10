import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import MapView from 'react-native-maps';
import Modal from 'react-native-modal';
import { ThemeProvider } from 'react-native-paper';
import { connect } from '../../server/test/support/client';
import { launch, server, setSignal, tap, type } from './support/app';

const spoken = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words);
const expectSpoken = (words) => waitFor(() => expect(spoken()).toContainEqual(expect.stringMatching(words)));

/** The label or the title of what the screen reader was last sent to. */
function focused() {
  const props = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall?.[0].props;
  return props?.['aria-label'] ?? props?.accessibilityLabel ?? props?.children?.props?.children;
}
const expectFocus = (name) => waitFor(() => expect(focused()).toBe(name));

beforeEach(() => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear());

test("the screen reader's focus enters each screen and sheet, and returns to what opened it", async () => {
  await launch(await server.signUp());
  await expectFocus('Shows');
  await tap('Connect');
  await expectFocus('Connect');
  await tap('Paste a Link');
  await expectFocus('Paste a link');
  fireEvent(screen.getByText('Paste a link'), 'accessibilityEscape');
  await expectFocus('Paste a Link');
  await tap('Settings');
  await expectFocus('Settings');
  await tap('Blocked people');
  await expectFocus('Blocked people');
  await tap('Back');
  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0].props.role).toBe('button'),
  );
  expect(focused()).toBe('Blocked people');
});

test('new connections, errors and changes to the queue are spoken, once each', async () => {
  const ana = await server.signUp('Ana');
  await server.misbehave({ route: 'GET /blocks', token: ana.token, status: 500, times: 100 });
  await launch(ana);
  await connect(await server.signUp('Ben'), ana);
  await expectSpoken(/^Ben connected with you/);
  await tap('Connect');
  await connect(await server.signUp('Cal'), ana);
  await expectSpoken(/^Cal connected with you/);

  await tap('Pulse');
  await tap('Listening');
  await tap('Post');
  await expectSpoken(/^Enter an artist\.$/);
  setSignal(false);
  await expectSpoken(/^No signal$/);
  await type('Artist', 'Low');
  await tap('Post');
  await expectSpoken(/^No signal · 1 waiting to send$/);
  setSignal(true);
  await expectSpoken(/^Online, with nothing left to send$/);
  // Three tabs are mounted, each with a strip of its own.
  expect(spoken().filter((words) => words === 'No signal')).toHaveLength(1);

  await tap('Settings');
  await tap('Blocked people');
  await expectSpoken(/^Something went wrong/);
});

test('the keyboard lifts a sheet by just its height, and the field in use scrolls into view', async () => {
  await launch(await server.signUp());
  await tap('Connect');
  await tap('Paste a Link');
  await screen.findByLabelText('Their link');
  const sheet = within(screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.isVisible));
  const layOut = (view, height) =>
    act(async () => view.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height } } }));
  const [dock] = sheet.UNSAFE_getAllByProps({ behavior: 'padding' })[0].findAllByType('View');
  const [body] = sheet.UNSAFE_getAllByType(ScrollView);
  // The preset's scroll view has no content view to measure against.
  body.props.innerViewRef.current = {};
  await layOut(dock, 844);

  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_, measured) => measured(0, 500, 300, 50), blur() {} });
  const keyboard = { endCoordinates: { screenY: 544, height: 300 } };
  await act(async () => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit('keyboardWillShow', keyboard);
    DeviceEventEmitter.emit('keyboardDidShow', keyboard);
  });
  expect(StyleSheet.flatten(dock.props.style).paddingBottom).toBe(300);

  for (const height of [300, 100, 40]) {
    await layOut(body, height);
    const { y } = body.instance.scrollTo.mock.lastCall[0];
    expect(y + height).toBeGreaterThanOrEqual(550);
    if (height > 50) expect(y).toBeLessThanOrEqual(500);
  }
  act(() => void DeviceEventEmitter.emit('keyboardDidHide', keyboard));
  TextInput.State.currentlyFocusedInput.mockRestore();
});

test('with reduced motion, screens and sheets appear at once and the map jumps', async () => {
  Constants.expoConfig.extra.googleMaps = { ios: true, android: true };
  await launch(await server.signUp());
  act(() => {
    for (const [event, listener] of AccessibilityInfo.addEventListener.mock.calls)
      if (event === 'reduceMotionChanged') listener(true);
  });
  await tap('Add show');
  await type('Venue', 'Garage');
  await tap(/as a new venue$/);
  await tap('Pin It on the Map');
  await screen.findByTestId('google-map');
  const map = screen.UNSAFE_getByType(MapView).instance;
  act(() => map.load());
  const [jump, glide] = ['setCamera', 'animateCamera'].map((name) => jest.spyOn(map, name));
  await tap('Move 10 metres north');
  expect(jump).toHaveBeenCalledTimes(1);
  expect(glide).not.toHaveBeenCalled();

  const screens = screen.UNSAFE_root.findAll(({ props }) => 'stackAnimation' in props);
  expect(new Set(screens.map(({ props }) => props.stackAnimation))).toEqual(new Set(['none']));
  expect(screen.UNSAFE_getAllByType(ThemeProvider).at(-1).props.theme.animation.scale).toBe(0);
  for (const { props } of screen.UNSAFE_getAllByType(Modal))
    for (const { from, to } of [props.animationIn, props.animationOut])
      expect([from, to]).toEqual([{ opacity: 1 }, { opacity: 1 }]);
});
