import { normalizeHandle, validateHandle } from '../handle.js';

test('a typed handle loses its case, spaces and @', () => {
  expect(normalizeHandle(' @Maya_01 ')).toBe('maya_01');
});

test.each([
  ['ab', 'handle-too-short'],
  ['abc', null],
  ['a'.repeat(30), null],
  ['a'.repeat(31), 'handle-too-long'],
  ['maya lin', 'handle-invalid-characters'],
  ['a/b/c', 'handle-invalid-characters'],
])('validates %s as %s', (handle, expectedReason) => {
  expect(validateHandle(handle)).toBe(expectedReason);
});
