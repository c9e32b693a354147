const SHORTCUTS = ['meditation', 'morning', 'guided'] as const;
export type Shortcut = (typeof SHORTCUTS)[number];

/** Returns the shortcut that `url` names, or `null` for a link that only opens the app. */
export function parseShortcutLink(url: string): Shortcut | null {
  const name = /^stillspring:\/\/start\/(\w+)\/?(?:[?#].*)?$/i.exec(url)?.[1]?.toLowerCase();
  return SHORTCUTS.find((shortcut) => shortcut === name) ?? null;
}
