const MAX_DISPLAY_LENGTH = 24;
/** With the largest dyslexia-friendly text, a longer word in the display variant exceeds a 360-wide screen. */
const MAX_DISPLAY_WORD_LENGTH = 12;

/** Returns the text variant for a name that heads a screen. */
export function getNameVariant(name: string): "display" | "title" {
  const hasLongWord = name.split(" ").some((word) => word.length > MAX_DISPLAY_WORD_LENGTH);
  return hasLongWord || name.length > MAX_DISPLAY_LENGTH ? "title" : "display";
}
