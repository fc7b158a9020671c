import { singleTap, unlessStray } from '../../src/components/singleTap';

/** Taps each control at its time, and returns those that were pressed. */
function pressedOf(taps) {
  const pressed = [];
  for (const [currentTarget, timestamp] of taps)
    singleTap(() => pressed.push(currentTarget))({ currentTarget, nativeEvent: { timestamp } });
  return pressed;
}

test('a double tap does not reach a second control, but one control can be tapped quickly', () => {
  expect(
    pressedOf([
      ['Flip', 1000],
      ['Good', 1200],
      ['Good', 1450],
    ]),
  ).toEqual(['Flip', 'Good']);
  expect(
    pressedOf([
      ['Next', 5000],
      ['Next', 5100],
    ]),
  ).toEqual(['Next', 'Next']);
});

test('a press timed by another clock blocks nothing after it', () => {
  expect(
    pressedOf([
      ['Close', 1.8e12],
      ['Continue', 9000],
    ]),
  ).toEqual(['Close', 'Continue']);
});

test('a double tap does not reach the tab that it uncovers, but tabs can be switched quickly', () => {
  const pressed = pressedOf([['Continue', 20_000]]);
  for (const [currentTarget, timestamp] of [
    ['Words', 20_200],
    ['Course', 21_000],
    ['Practice', 21_100],
  ]) {
    unlessStray(() => pressed.push(currentTarget))({ currentTarget, nativeEvent: { timestamp } });
  }
  expect(pressed).toEqual(['Continue', 'Course', 'Practice']);
});
