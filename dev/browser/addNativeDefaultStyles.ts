// Where a browser's defaults differ from a phone's: text cannot be selected by dragging, and a text
// field has neither a focus ring nor an intrinsic minimum width.
const NATIVE_DEFAULTS_CSS = `
  #root { user-select: none; }
  input, textarea { outline: none; min-width: 0; }
`;

export function addNativeDefaultStyles(): void {
  // Prepended, so that the app's own styles take precedence.
  document.head.prepend(
    Object.assign(document.createElement('style'), { textContent: NATIVE_DEFAULTS_CSS }),
  );
}
