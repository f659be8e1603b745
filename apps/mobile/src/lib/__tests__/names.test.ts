import { areNamesEquivalent, getInitials, truncateName } from '../names';

it('truncates a name without splitting a character', () => {
  expect(truncateName('👨‍👩‍👧'.repeat(50))).toBe('👨‍👩‍👧'.repeat(40));
});

it.each([
  [' ada  king lovelace', 'AK'],
  ['🔑🎒', '🔑'],
])('takes the initials of "%s" as "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it.each([
  [' ada’s  PHONE ', true],
  ['Adas phone', false],
])('compares "%s" with the device name as %s', (typedName, isEquivalent) => {
  expect(areNamesEquivalent(typedName, "Ada's phone")).toBe(isEquivalent);
});
