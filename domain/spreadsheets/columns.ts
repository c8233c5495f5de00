import { normalizeText } from "@/domain/text/search";

export const SHEET_KINDS = ["plantings", "varieties"] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

export const VARIETY_FIELDS = [
  "name",
  "scientificName",
  "presoakHours",
  "germinationDays",
  "stackDays",
  "blackoutDays",
  "harvestMinDays",
  "harvestMaxDays",
  "seedingRateGPer1020",
  "typicalYieldGPer1020",
  "difficulty",
  "flavorNotes",
  "tips",
] as const;

export const FIELDS_BY_KIND = {
  plantings: [
    "name",
    "cultivar",
    "plantDate",
    "trayCount",
    "trayLabel",
    "notes",
    "status",
    "harvestedOn",
    "daysToHarvest",
    "yieldGrams",
    "yieldGramsPerTray",
    "seedGrams",
    "seedGramsPerTray",
    "totalSeedGrams",
    "details",
  ],
  varieties: [...VARIETY_FIELDS, "cultivar", "details"],
} as const;

export type Field = (typeof FIELDS_BY_KIND)[SheetKind][number];

/** The column index of each matched field. */
export type ColumnMap = Partial<Record<Field, number>>;

const REQUIRED_FIELDS: Record<SheetKind, readonly Field[]> = {
  plantings: ["name", "plantDate"],
  varieties: ["name"],
};

/** A rule assigns the first free column that matches, so specific patterns precede general ones. */
type HeadingRule = readonly [Field, RegExp];

const COMMON_RULES: readonly HeadingRule[] = [
  ["details", /^traylight data$/],
  ["name", /^(?:crop|plant|micro ?green|common)s?(?: name| type)?$/],
  ["name", /^(?:seed |crop |plant |micro ?greens? )?(?:variety|varieties|cultivar)(?: name| id)?$/],
  ["name", /^(?:name|species|product|item|greens?|seeds?(?: name| type)?|type|what)$/],
  ["cultivar", /^(?:variety|cultivar)(?: name)?$/],
];

const FALLBACK_NAME_RULE: HeadingRule = ["name", /\b(?:crop|variety|micro ?greens?)\b/];

const RULES_BY_KIND: Record<SheetKind, readonly HeadingRule[]> = {
  plantings: [
    ...COMMON_RULES,
    ["plantDate", /^actual (?:sow|sowing|plant|planting|seeding)(?: date)?$/],
    [
      "plantDate",
      /^(?=.*\b(?:date|on|day)\b).*\b(?:sow|sown|sowed|sowing|plant|planted|planting|seeded|seeding)\b/,
    ],
    [
      "plantDate",
      /^(?:sow|sown|sowed|sowing|planted|planting|seeded|(?:date )?start(?:ed)?(?: date| on)?|seed date)$/,
    ],
    ["plantDate", /^(?:date|day|when)$/],
    ["daysToHarvest", /^(?:(?:actual )?days to (?:harvest|maturity)|(?:grow|growing|harvest) days|dtm|dth)$/],
    ["harvestedOn", /^actual (?:harvest|cut) date\b/],
    [
      "harvestedOn",
      /^(?:actual )?(?:(?:harvest|harvested|cut) (?:date|on|day)|date (?:of )?(?:harvest|harvested|cut))\b/,
    ],
    ["yieldGramsPerTray", /^(?!.*\b(?:exp|est|target|plan))(?=.*\b(?:yield|harvest)).*\b(?:tray|flat)\b/],
    ["totalSeedGrams", /^(?=.*\btotal\b).*\bseeds?\b/],
    [
      "seedGramsPerTray",
      /^(?!.*\b(?:lot|source|supplier|cost|price))(?:seed(?:s|ing)?|sowing)\b.*\b(?:rate|density|tray|flat)\b|^density\b/,
    ],
    [
      "seedGrams",
      /^(?!.*\b(?:lot|source|supplier|cost|price|left|remaining|stock))(?:(?:seed(?:s|ing)?|sowing)\b.*\b(?:weight|wt|amount|used|g|gm|grams|oz|lbs?|kg)\b|(?:g|grams|oz|ounces|weight) (?:of )?(?:seeds?|sown)\b)/,
    ],
    [
      "yieldGrams",
      /^(?:total |actual |net )?(?:yield|(?:harvest(?:ed)?|cut) (?:weight|wt|yield|amount|g|grams|oz|lbs?|kg)\b|(?:weight|grams|ounces|pounds|oz|lbs?|kg) (?:harvested|cut)$)/,
    ],
    ["harvestedOn", /^(?:actual )?(?:harvest|harvested|cut)$/],
    [
      "trayCount",
      /^(?:(?:#|no|num|number|qty|total|how many) ?(?:of )?)?(?:1020 )?(?:trays|flats)(?: (?:sown|planted|seeded|count|qty|#|1020|10x20))?$/,
    ],
    ["trayCount", /^(?:(?:tray|flat) (?:count|qty|quantity)|qty|quantity|count|1020s)$/],
    ["trayLabel", /^(?:(?:tray|flat) (?:label|id|name|#|no|number|code)|label|tray|flat)$/],
    ["trayLabel", /\b(?:label|location|rack|shelf|batch|position)\b/],
    ["status", /^(?:status|state|stage|outcome|result)$/],
    ["notes", /\b(?:notes?|comments?|remarks?|observations?|memo)\b/],
    FALLBACK_NAME_RULE,
  ],
  varieties: [
    ["scientificName", /\b(?:scientific|latin|botanical)\b/],
    ...COMMON_RULES,
    ["presoakHours", /soak.*\b(?:time|hours?|hrs?|h)\b/],
    ["presoakHours", /soak(?!.*\bdate\b)/],
    ["germinationDays", /^(?!.*(?:%|\b(?:rate|temp|date))).*\b(?:germ|sprout)/],
    ["stackDays", /^(?!.*\bdate\b).*\b(?:stack|weighted|under weight|weight (?:days|time|duration))/],
    ["blackoutDays", /^(?!.*\bdate\b).*\b(?:black ?out|dark|cover)/],
    [
      "typicalYieldGPer1020",
      /^(?!.*(?:%|\b(?:ratio|1010|10 ?x ?10|5 ?x ?5|sq|m2)\b)).*\b(?:yield|harvest (?:weight|wt))\b/,
    ],
    [
      "harvestMaxDays",
      /^(?=.*\b(?:harvest|maturity|dtm)\b).*(?:\b(?:max|maximum|last|latest|end|until)\b|harvest to\b)/,
    ],
    [
      "harvestMinDays",
      /^(?!.*\b(?:date|on|height)\b).*\b(?:harvest|maturity|dtm|dth|grow(?:ing|th)? (?:time|days|period|cycle)|days to grow|total days)\b|^days$/,
    ],
    // Rates for another area or by volume are left for the grower to match.
    [
      "seedingRateGPer1020",
      /^(?!.*\b(?:cost|price|lot|source|1010|10 ?x ?10|5 ?x ?5|sq|m2|tbsp|tsp|cups?|ml)\b)(?:.*\b(?:seed(?:s|ing)?|sow|sowing)\b.*\b(?:weight|wt|rate|density|amount|qty|tray|flat|1020|g|gm|grams|oz)\b|(?:density|rate)\b|(?:g|grams|oz) (?:per )?(?:tray|flat|1020))/,
    ],
    ["difficulty", /\b(?:difficulty|level|ease|skill)\b/],
    ["flavorNotes", /\b(?:flavou?r|taste|tasting)\b/],
    ["tips", /\b(?:tips?|notes?|comments?|remarks?)\b/],
    FALLBACK_NAME_RULE,
  ],
};

// Neither says whether it is the weight of the seed or of the harvest.
const UNQUALIFIED_WEIGHT = /^(?:total |actual |net )?(?:weight|wt|grams|ounces|pounds|oz|lbs?|kg)$/;
const UNQUALIFIED_WEIGHT_PER_TRAY = /^(?:g|grams|oz|ounces) (?:per )?(?:tray|flat)$/;

const MAX_HEADING_LENGTH = 80;

/** "seedingRateGPer1020" gives "seeding rate g per 1020". */
export function normalizeHeading(heading: string): string {
  const words = heading
    .slice(0, MAX_HEADING_LENGTH)
    .normalize("NFKC")
    .replace(/([a-z])(?=[A-Z]|\d{4})|([A-Z])(?=Per)/g, "$1$2 ")
    .replace(/[[\]*?]/g, " ");
  return normalizeText(words);
}

export function matchColumns(headings: readonly string[], kind: SheetKind): ColumnMap {
  // A heading is also tried without its parenthesis: "Sown (dd/mm)" as "sown".
  const unmatchedHeadings = headings.map((heading) =>
    [heading, heading.replace(/\([^()]*\)/, "")].map(normalizeHeading),
  );
  const columns: ColumnMap = {};

  function applyRule([field, pattern]: HeadingRule, startIndex = 0): void {
    if (columns[field] !== undefined) return;
    const index = unmatchedHeadings.findIndex(
      (forms, columnIndex) => columnIndex >= startIndex && forms.some((form) => pattern.test(form)),
    );
    if (index === -1) return;
    columns[field] = index;
    unmatchedHeadings[index] = [];
  }

  for (const rule of RULES_BY_KIND[kind]) applyRule(rule);
  if (kind === "varieties") return columns;
  // To the right of the harvest date, a bare weight is the yield. Elsewhere the grower matches it.
  applyRule(["yieldGrams", UNQUALIFIED_WEIGHT], columns.harvestedOn ?? Infinity);
  const hasYieldColumn = (columns.yieldGrams ?? columns.yieldGramsPerTray) !== undefined;
  if (hasYieldColumn) applyRule(["seedGramsPerTray", UNQUALIFIED_WEIGHT_PER_TRAY]);
  return columns;
}

export function countMatchedColumns(headings: readonly string[], kind: SheetKind): number {
  return Object.keys(matchColumns(headings, kind)).length;
}

/** Only a log of plantings has a planting date. */
export function detectSheetKind(headings: readonly string[]): SheetKind {
  if (matchColumns(headings, "plantings").plantDate !== undefined) return "plantings";
  const isVarieties =
    countMatchedColumns(headings, "varieties") >= Math.max(countMatchedColumns(headings, "plantings"), 2);
  return isVarieties ? "varieties" : "plantings";
}

export function listMissingFields(columns: ColumnMap, kind: SheetKind): Field[] {
  return REQUIRED_FIELDS[kind].filter((field) => columns[field] === undefined);
}

export function findColumnField(columns: ColumnMap, columnIndex: number): Field | undefined {
  return (Object.keys(columns) as Field[]).find((field) => columns[field] === columnIndex);
}

/** A column has at most one field, and a field at most one column. Undefined `field` ignores the column. */
export function assignColumn(columns: ColumnMap, columnIndex: number, field: Field | undefined): ColumnMap {
  const others = Object.fromEntries(Object.entries(columns).filter(([, index]) => index !== columnIndex));
  return field === undefined ? others : { ...others, [field]: columnIndex };
}
