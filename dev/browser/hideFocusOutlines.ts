/** A phone draws no outline around a text field that has the focus. */
export function hideFocusOutlines(): void {
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; }';
  document.head.append(style);
}
