import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Linking, StyleSheet } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { Loading } from '../../src/components/Loading';
import { linking } from '../../src/navigation/linking';
import { openTab, press, restart, signInWith, usePhone } from '../support/app';
import { KATE } from '../support/aboutYou';
import { course } from '../support/course';
import { CLUE } from '../support/games';
import { device, PHONES } from '../support/native';
import { lessonsBefore } from '../support/records';
import { tourOf } from '../support/tour';

usePhone();

const SCHEME = 'tour:/';
const TOUR = tourOf(course());
const KEYBOARD = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 300 } };

beforeAll(() => linking.prefixes.push(SCHEME));
afterEach(() => Linking.getInitialURL.mockReset());

async function signInOn(os, records = lessonsBefore(course().units[1].lessonIds[0])) {
  device.system.become(os);
  await signInWith(records);
}

async function launchAt(address) {
  Linking.getInitialURL.mockResolvedValue(SCHEME + address);
  await restart();
  await screen.findAllByRole('button');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Loading)).toHaveLength(0));
}

const keyboard = name => act(async () => DeviceEventEmitter.emit(name, KEYBOARD));
const isInside = (node, type) =>
  node !== null && (node.type === type || isInside(node.parent, type));

/** What a browser and Jest let pass, and a phone does not. */
function faultsOnScreen() {
  const bareText = screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && !/Text/.test(node.type),
  ).flatMap(function textIn(node) {
    return node.children.flatMap(child => {
      if (typeof child === 'string') return `"${child}" is outside a Text`;
      return typeof child.type === 'string' ? [] : textIn(child);
    });
  });
  const deadGestures = screen
    .UNSAFE_queryAllByType(GestureDetector)
    .filter(gesture => !isInside(gesture, GestureHandlerRootView))
    .map(() => 'A gesture is outside a GestureHandlerRootView');
  const failures = screen
    .queryAllByText(/We dropped a stitch|is not here$/)
    .map(({ props }) => String(props.children));
  return [...bareText, ...deadGestures, ...failures];
}

test.each(PHONES)(
  'every screen opens on %s with no fault, error or warning',
  async os => {
    const faults = [];
    let current = 'Sign in';
    const spies = ['error', 'warn'].map(level =>
      jest.spyOn(console, level).mockImplementation(text => faults.push(`${current}: ${text}`)),
    );
    try {
      await signInOn(os, [...lessonsBefore(course().lessons.at(-1).id), ...KATE]);
      for (const [name, address] of Object.entries(TOUR)) {
        current = name;
        await launchAt(address);
        expect([name, screen.queryByText(/XP today$/) !== null]).toEqual([name, address === '/']);
        faults.push(...faultsOnScreen().map(fault => `${name}: ${fault}`));
      }
    } finally {
      spies.forEach(spy => spy.mockRestore());
    }
    expect(faults).toEqual([]);
  },
  600_000,
);

test.each(PHONES)('a sheet rises above the keyboard on %s', async os => {
  await signInOn(os);
  await openTab('Practice');
  await press('New deck');
  let sheet = await screen.findByLabelText('Deck name');
  while (typeof sheet.type !== 'string' || !StyleSheet.flatten(sheet.props.style)?.maxHeight)
    sheet = sheet.parent;

  const layout = { x: 0, y: 600, width: 390, height: 200 };
  await act(async () => fireEvent(sheet, 'layout', { persist() {}, nativeEvent: { layout } }));
  await keyboard(os === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow');

  await waitFor(() => expect(sheet).toHaveStyle({ paddingBottom: 300 }));
  await keyboard('keyboardDidHide');
});

test('TalkBack is told the names and states of the controls in a sheet', async () => {
  await signInOn('android');
  await press('Settings');
  await press(/Daily goal/);

  const options = await screen.findAllByRole('radio');
  expect(options.map(({ props }) => props.accessibilityState.checked)).toEqual([
    false,
    true,
    false,
  ]);
  expect(screen.getByRole('button', { name: 'Close' })).toHaveProp('accessibilityLabel', 'Close');
});

test('the crossword speaks its clue, and can get back a keyboard that Android has hidden', async () => {
  await signInOn('android');
  await launchAt(TOUR.Crossword);
  const field = await screen.findByLabelText(CLUE);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    field.props['aria-label'],
  );
  expect(screen.getByRole('button', { name: 'ї' })).toHaveProp('accessibilityLanguage', 'uk');

  const { blur, focus } = field.parent.instance;
  await waitFor(() => expect(focus).toHaveBeenCalled());
  focus.mockClear();
  await press('Use the system keyboard');
  await waitFor(() => expect(focus).toHaveBeenCalled());
  blur.mockClear();
  await keyboard('keyboardDidHide');
  expect(blur).toHaveBeenCalledTimes(1);
});
