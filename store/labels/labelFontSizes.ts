import { sumBy } from "@/domain/numbers/arithmetic";
import type { LabelText } from "@/store/labels/labelContent";

export const LINE_HEIGHT = 1.15;

// In points: the text area of the smaller stock, less a reserve for lines that break early at a space.
const TEXT_WIDTH = 185;
const TEXT_HEIGHT = 82;

const NARROW_CHARACTER_PATTERN = /[a-ln-vx-z\d .,·–-]/g;
const NARROW_CHARACTER_EMS = 0.58;
const WIDE_CHARACTER_EMS = 1.05;

/** In points. */
interface FontSizes {
  name: number;
  line: number;
}

/** Fits a name, tray label and lot number of 60 wide characters each. */
const SMALLEST_SIZES: FontSizes = { name: 8, line: 6 };
const LARGER_SIZES: FontSizes[] = [
  { name: 13, line: 8.5 },
  { name: 10, line: 8 },
  { name: 9, line: 7 },
];

function estimateHeight(text: string, fontSize: number): number {
  const wideCount = text.replace(NARROW_CHARACTER_PATTERN, "").length;
  const ems = wideCount * WIDE_CHARACTER_EMS + (text.length - wideCount) * NARROW_CHARACTER_EMS;
  return Math.ceil((ems * fontSize) / TEXT_WIDTH) * fontSize * LINE_HEIGHT;
}

/** Returns the largest sizes that fit a label. An estimate, because the print renderer may run no script. */
export function chooseFontSizes({ name, lines }: LabelText): FontSizes {
  const fitsLabel = (sizes: FontSizes): boolean =>
    estimateHeight(name, sizes.name) + sumBy(lines, ({ text }) => estimateHeight(text, sizes.line)) <=
    TEXT_HEIGHT;
  return LARGER_SIZES.find(fitsLabel) ?? SMALLEST_SIZES;
}
