// react-native-screens writes this declaration inline.
const HIDDEN_SCREEN_STYLES = `[style*="display: none"] { display: flex !important; visibility: hidden !important; }`;

/**
 * Keeps the layout of inactive screens in a browser, as a phone does. Under `display: none` a FlashList
 * measures each row as 0 high, and then mounts every row.
 */
export function keepHiddenScreenLayout(): void {
  document.head.append(Object.assign(document.createElement("style"), { textContent: HIDDEN_SCREEN_STYLES }));
}
