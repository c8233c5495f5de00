import { z } from "zod";

import type { AppContext } from "@/desktop/companion";
import { getFormUnit, getSubmissionId, handleForm } from "@/desktop/page/formPage";
import { getViewContext } from "@/desktop/page/pageContext";
import { CHECKED_VALUE, type Field, VARIETY_CHOICES } from "@/desktop/page/parts/fields";
import { type PageResponse, redirectWithNotice } from "@/desktop/page/parts/layout";
import { findPlanting, saveChange, VARIETIES_BY_ID } from "@/desktop/storage/records";
import { type LocalDate, localDateSchema } from "@/domain/dates/localDate";
import { buildPlantings } from "@/domain/newPlanting/buildPlantings";
import { createNewPlantingSchema } from "@/domain/newPlanting/formSchema";
import {
  createInitialValues,
  EMPTY_VARIETY_VALUES,
  type NewPlantingValues,
  toRecipeValues,
} from "@/domain/newPlanting/formValues";
import { PRESOAK_CHOICES } from "@/domain/newPlanting/presoakChoice";
import type { WeightUnit } from "@/domain/numbers/weight";
import { getTrayAreaRatio, TRAY_PRESETS } from "@/domain/settings/traySize";
import { getRecipe } from "@/domain/varieties/varietyPreference";
import { i18n } from "@/i18n/i18n";

const t = i18n.getFixedT(null, "newPlanting");

const DEFAULT_VALUES = {
  varietyId: "",
  date: "",
  presoakChoice: "",
  trayCount: "1",
  traySize: "1020",
  seedPerTray: "",
  trayLabel: "",
  notes: "",
  checksPastSteps: CHECKED_VALUE,
};

type Values = typeof DEFAULT_VALUES;

function listFields(unit: WeightUnit): Field<keyof Values>[] {
  const presoakChoices = PRESOAK_CHOICES.map((value) => ({ value, label: t(`presoak.choices.${value}`) }));
  return [
    {
      name: "varietyId",
      label: t("variety"),
      choices: [{ value: "", label: t("varietySheet.title") }, ...VARIETY_CHOICES],
    },
    { name: "date", label: t("date.labels.plantOn"), type: "date", isHalfWidth: true },
    {
      name: "presoakChoice",
      label: i18n.t("desktop:newPlanting.presoak"),
      hint: i18n.t("desktop:newPlanting.presoakHint"),
      choices: [{ value: "", label: i18n.t("desktop:newPlanting.presoakDefault") }, ...presoakChoices],
      isHalfWidth: true,
    },
    { name: "trayCount", label: t("trays"), type: "integer", isHalfWidth: true },
    {
      name: "traySize",
      label: i18n.t("desktop:newPlanting.traySize"),
      choices: TRAY_PRESETS.map((value) => ({ value, label: value })),
      isHalfWidth: true,
    },
    { name: "trayLabel", label: t("trayLabel"), isHalfWidth: true },
    {
      name: "seedPerTray",
      label: `${t("adjust.seedPerTray")} (${unit})`,
      hint: i18n.t("desktop:newPlanting.seedHint"),
      type: "decimal",
      isHalfWidth: true,
    },
    { name: "notes", label: t("notes"), type: "multiline" },
    { name: "checksPastSteps", label: t("pastSteps.title"), hint: t("pastSteps.subtitle"), type: "checkbox" },
  ];
}

/** Completes the page's fields with the handbook's recipe, to the values of the phone's form. */
function toPhoneValues(
  values: Values,
  trayAreaRatio: number,
  unit: WeightUnit,
  today: LocalDate,
): NewPlantingValues {
  const variety = VARIETIES_BY_ID.get(values.varietyId);
  const varietyValues = {
    ...EMPTY_VARIETY_VALUES,
    ...(variety && {
      varietyId: variety.id,
      ...toRecipeValues(getRecipe(variety, undefined, trayAreaRatio), unit),
    }),
  };
  return {
    ...createInitialValues(varietyValues, {}, today),
    date: values.date,
    presoakChoice: PRESOAK_CHOICES.find((choice) => choice === values.presoakChoice) ?? null,
    trayCount: Number(values.trayCount),
    seedPerTray: values.seedPerTray.trim() || varietyValues.seedPerTray,
    trayLabel: values.trayLabel,
    notes: values.notes,
    checksPastSteps: values.checksPastSteps === CHECKED_VALUE,
  };
}

function saveNewPlanting(context: AppContext, values: Values): Response | z.ZodError {
  // The phone's picker always gives a date, so its schema computes a schedule from any `date`.
  const { error } = z.object({ date: localDateSchema }).safeParse(values);
  if (error) return error;

  const { companion } = context.var;
  const { today } = getViewContext(context);
  const weightUnit = getFormUnit(context);
  const trayAreaRatio = getTrayAreaRatio({
    kind: TRAY_PRESETS.find((kind) => kind === values.traySize) ?? "1020",
  });
  const result = createNewPlantingSchema(today, weightUnit).safeParse(
    toPhoneValues(values, trayAreaRatio, weightUnit, today),
  );
  if (!result.success) return result.error;

  const id = getSubmissionId(context);
  const variety = VARIETIES_BY_ID.get(result.data.varietyId);
  if (variety !== undefined && findPlanting(companion.store, id) === undefined) {
    const [record] = buildPlantings(result.data, {
      variety,
      trayAreaRatio,
      weightUnit,
      now: companion.getNow(),
      createId: () => id,
    });
    saveChange(companion, { kind: "planting", record });
  }
  return redirectWithNotice(context, "/planting", "saved", { id });
}

export function handleNewPlanting(context: AppContext): PageResponse {
  return handleForm(context, {
    section: "plantings",
    title: t("title"),
    backUrl: "/plantings",
    fields: listFields(getFormUnit(context)),
    initialValues: { ...DEFAULT_VALUES, date: getViewContext(context).today },
    submitLabel: t("save", { count: 1 }),
    save: (values) => saveNewPlanting(context, values),
  });
}
