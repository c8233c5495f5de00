// Runs in the page.
import {
  AXES,
  CONTROL_SELECTOR,
  describeElement,
  exceedsBox,
  getViewportBox,
  isScrollable,
  listAncestorsAndSelf,
  queryDisplayedElements,
} from "@/dev/browser/audit/elements";

/** Positions along an edge, as fractions of its length. */
const SAMPLE_FRACTIONS = [0.5, 0.02, 0.98];

/** A toast is a small floating box with an alert in it. It covers controls for a few seconds only. */
function isInToast(element: Element): boolean {
  const floatingBox = listAncestorsAndSelf(element).find(
    (ancestor) => getComputedStyle(ancestor).position === "absolute",
  );
  return floatingBox?.querySelector("[role=alert]") != null && floatingBox.clientHeight < innerHeight * 0.7;
}

/** Unlike `scrollIntoView`, this leaves `overflow: hidden` ancestors alone, as a user must. */
function scrollToControl(control: Element, alignment: number): void {
  for (const ancestor of listAncestorsAndSelf(control).slice(1)) {
    for (const axis of AXES.filter((candidate) => isScrollable(ancestor, candidate))) {
      const inner = control.getBoundingClientRect();
      const outer = ancestor.getBoundingClientRect();
      ancestor[axis.scrollOffset] +=
        (inner[axis.start] - outer[axis.start]) * (1 - alignment) +
        (inner[axis.end] - outer[axis.end]) * alignment;
    }
  }
}

function receivesTap(control: Element, heightFraction: number): boolean {
  const { left, top, width, height } = control.getBoundingClientRect();
  const target = document
    .elementsFromPoint(left + width / 2, top + height * heightFraction)
    .find((element) => control.contains(element) || !isInToast(element));
  return target !== undefined && control.contains(target);
}

function isUsable(control: Element): boolean {
  const box = control.getBoundingClientRect();
  const viewport = getViewportBox();
  const requiredAxes = box.height > viewport.bottom ? [AXES[0]] : AXES;
  if (requiredAxes.some((axis) => exceedsBox(box, viewport, axis))) return false;
  if (control.matches(":disabled, [aria-disabled=true]")) return true;
  // A backdrop or a long card is usable when only one end of it is uncovered.
  const fractions = box.height > viewport.bottom / 3 ? SAMPLE_FRACTIONS : [0.5];
  return fractions.some((fraction) => receivesTap(control, fraction));
}

function isReachable(control: Element): boolean {
  const scrollPositions = listAncestorsAndSelf(control).map((element) => ({
    element,
    left: element.scrollLeft,
    top: element.scrollTop,
  }));
  const result = SAMPLE_FRACTIONS.some((alignment) => {
    scrollToControl(control, alignment);
    return isUsable(control);
  });
  // Restoring within the same task keeps virtualized lists from recycling their rows.
  for (const { element, left, top } of scrollPositions) {
    element.scrollLeft = left;
    element.scrollTop = top;
  }
  return result;
}

export function findControlFaults(): string[] {
  return queryDisplayedElements(CONTROL_SELECTOR)
    .filter((control) => !isReachable(control))
    .map((control) => `unreachable control: ${describeElement(control)}`);
}
