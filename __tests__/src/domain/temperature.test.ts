import { convertTyped, parseOat } from '@/src/domain/temperature';

test.each([
  ['-5', -50],
  ['−5', -50],
  ['+2', 20],
  [' -5,5 ', -55],
  ['-3.05', -31],
  ['3.05', 30],
  ['-0', 0],
  ['-60', -600],
  ['15', 150],
])('"%s" °C parses to %i tenths', (text, expected) => {
  expect(parseOat(text, 'C').value).toBe(expected);
});

test.each([
  ['', 'missing'],
  ['-', 'unreadable'],
  ['1e1', 'unreadable'],
  ['0x5', 'unreadable'],
  ['--5', 'unreadable'],
  ['15.1', 'out-of-range'],
  ['-60.1', 'out-of-range'],
])('"%s" °C is %s', (text, expected) => {
  expect(parseOat(text, 'C').problem).toBe(expected);
});

test('Fahrenheit is converted before it is rounded', () => {
  expect(parseOat('26.5', 'F').value).toBe(-31);
});

test.each(['38', '26', '0', '−5'])('%s °F is read back as typed', (text) => {
  expect(convertTyped(convertTyped(text, 'F', 'C'), 'C', 'F')).toBe(text);
});

test('switching the unit preserves every valid OAT', () => {
  for (let tenths = -600; tenths <= 150; tenths++) {
    expect(parseOat(convertTyped(String(tenths / 10), 'C', 'F'), 'F').value).toBe(tenths);
  }
});
