// Runs in the page.

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export const AXES = [
  { start: "left", end: "right", overflow: "overflowX", scrollOffset: "scrollLeft" },
  { start: "top", end: "bottom", overflow: "overflowY", scrollOffset: "scrollTop" },
] as const;

export type Axis = (typeof AXES)[number];

const FIELD_SELECTOR = "input:not([type=checkbox], [type=radio], [type=range]), select, textarea";
export const CONTROL_SELECTOR = `button, a[href], ${FIELD_SELECTOR}, ${[
  "button",
  "link",
  "tab",
  "checkbox",
  "radio",
  "switch",
  "slider",
  "menuitem",
]
  .map((role) => `[role=${role}]`)
  .join(", ")}`;

const TOLERANCE_PX = 2;
/** Icon fonts map their glyphs to the Private Use Areas. */
const READABLE_CHARACTER = /[^\s\p{Private_Use}]/u;

export function listAncestorsAndSelf(element: Element): Element[] {
  return element.parentElement ? [element, ...listAncestorsAndSelf(element.parentElement)] : [element];
}

export function getViewportBox(): Box {
  return { left: 0, top: 0, right: innerWidth, bottom: innerHeight };
}

export function exceedsBox(inner: Box, outer: Box, axis: Axis): boolean {
  return (
    inner[axis.start] < outer[axis.start] - TOLERANCE_PX || inner[axis.end] > outer[axis.end] + TOLERANCE_PX
  );
}

export function isScrollable(element: Element, axis: Axis): boolean {
  return ["auto", "scroll"].includes(getComputedStyle(element)[axis.overflow]);
}

export function describeElement(element: Element): string {
  const label = element.getAttribute("aria-label") ?? element.textContent.trim();
  return `"${(label || element.tagName).slice(0, 60)}"`;
}

/** Navigators keep covered screens mounted under `aria-hidden`. Smaller hidden elements are still seen. */
function isCoveredScreen(element: Element): boolean {
  if (element.getAttribute("aria-hidden") !== "true") return false;
  const { width, height } = element.getBoundingClientRect();
  return width >= innerWidth && height >= innerHeight / 2;
}

export function markCoveredScreens(attributeName: string): void {
  for (const element of document.querySelectorAll(`[aria-hidden], [${attributeName}]`)) {
    element.toggleAttribute(attributeName, isCoveredScreen(element));
  }
}

function isDisplayed(element: Element): boolean {
  return (
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !listAncestorsAndSelf(element).some(isCoveredScreen)
  );
}

/** Returns the displayed matches of `selector` in the topmost modal, or in the page when none is open. */
export function queryDisplayedElements(selector: string): Element[] {
  const root = [...document.querySelectorAll("[aria-modal=true]")].findLast(isDisplayed) ?? document.body;
  return [...root.querySelectorAll(selector)].filter(isDisplayed);
}

export function listTextNodes(element: Element): Node[] {
  return [...element.childNodes].filter((node) => node instanceof Text && READABLE_CHARACTER.test(node.data));
}

export function queryTextElements(): Element[] {
  return queryDisplayedElements("*").filter(
    (element) => element.matches(FIELD_SELECTOR) || listTextNodes(element).length > 0,
  );
}
