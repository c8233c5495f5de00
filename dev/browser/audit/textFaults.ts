// Runs in the page.
import {
  AXES,
  CONTROL_SELECTOR,
  describeElement,
  exceedsBox,
  getViewportBox,
  isScrollable,
  listAncestorsAndSelf,
  listTextNodes,
  queryTextElements,
  type Axis,
  type Box,
} from "@/dev/browser/audit/elements";

/** The baseline for text that is mounted after `recordFontSizes`. */
const MIN_UNSCALED_FONT_SIZE_PX = 11;
const ROUNDING_TOLERANCE_PX = 1;

const unscaledFontSizes = new WeakMap<Element, number>();

function getFontSize(element: Element): number {
  return Number.parseFloat(getComputedStyle(element).fontSize);
}

/** Call at text scale 1, before `findTextFaults`. */
export function recordFontSizes(): void {
  for (const element of queryTextElements()) unscaledFontSizes.set(element, getFontSize(element));
}

function findFontFault(element: Element): string | null {
  const [family = ""] = getComputedStyle(element).fontFamily.split(",");
  return /dyslexic/i.test(family) ? null : `wrong font (${family})`;
}

function findScaleFault(element: Element, textScale: number): string | null {
  const expectedSize = (unscaledFontSizes.get(element) ?? MIN_UNSCALED_FONT_SIZE_PX) * textScale;
  const size = getFontSize(element);
  return size >= expectedSize - ROUNDING_TOLERANCE_PX
    ? null
    : `unscaled text (${size}px, expected ${expectedSize.toFixed(1)}px)`;
}

/** Returns one em box for each line. A font's own line box can be much taller than its glyphs. */
function listLineBoxes(element: Element): Box[] {
  const halfFontSize = getFontSize(element) / 2;
  return listTextNodes(element).flatMap((node) =>
    // Trailing spaces hang outside the line, so only the words are measured.
    [...(node.textContent ?? "").matchAll(/\S+/g)].flatMap((word) => {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return [...range.getClientRects()].map(({ left, right, top, height }) => {
        const middle = top + height / 2;
        return { left, right, top: middle - halfFontSize, bottom: middle + halfFontSize };
      });
    }),
  );
}

function hasVisibleEdges(element: Element): boolean {
  const { backgroundColor, borderBottomWidth } = getComputedStyle(element);
  return (
    backgroundColor !== "rgba(0, 0, 0, 0)" || borderBottomWidth !== "0px" || element.matches(CONTROL_SELECTOR)
  );
}

function findBoundsFault(element: Element, lineBoxes: Box[], axis: Axis): string | null {
  const exceeds = (outer: Box): boolean => lineBoxes.some((lineBox) => exceedsBox(lineBox, outer, axis));
  let isInFlow = true;
  for (const ancestor of listAncestorsAndSelf(element)) {
    if (isScrollable(ancestor, axis)) return null;
    const style = getComputedStyle(ancestor);
    if (!["inline", "contents"].includes(style.display) && exceeds(ancestor.getBoundingClientRect())) {
      if (style.textOverflow === "ellipsis" || style.webkitLineClamp !== "none") return "ellipsized text";
      if (style[axis.overflow] !== "visible") return "clipped text";
      if (isInFlow && (ancestor === element || hasVisibleEdges(ancestor))) return "overflowing text";
    }
    // A badge may overhang its parent, and a modal is independent of the elements around it.
    if (style.position === "absolute") isInFlow = false;
    if (style.position === "fixed") break;
  }
  return exceeds(getViewportBox()) ? "overflowing text" : null;
}

export function findTextFaults(textScale: number): string[] {
  return queryTextElements().flatMap((element) => {
    const lineBoxes = listLineBoxes(element);
    return [
      findFontFault(element),
      findScaleFault(element, textScale),
      ...AXES.map((axis) => findBoundsFault(element, lineBoxes, axis)),
    ]
      .filter((fault) => fault !== null)
      .map((fault) => `${fault}: ${describeElement(element)}`);
  });
}
