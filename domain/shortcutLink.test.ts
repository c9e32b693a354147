import { parseShortcutLink } from './shortcutLink';

test.each([
  ['stillspring://start/meditation', 'meditation'],
  ['stillspring://start/Morning/', 'morning'],
  ['stillspring://start/guided?source=assistant', 'guided'],
  ['stillspring://start/unknown', null],
  ['stillspring://', null],
  ['https://start/meditation', null],
])('resolves %s to %s', (url, expectedShortcut) => {
  expect(parseShortcutLink(url)).toBe(expectedShortcut);
});
