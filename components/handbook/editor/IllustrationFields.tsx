import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { VarietyFormSectionProps } from "@/components/handbook/editor/sectionProps";
import { SwatchField } from "@/components/handbook/editor/SwatchField";
import { LEAF_COLOR_CHOICES, STEM_COLOR_CHOICES } from "@/components/illustrations/illustrationColors";
import { VarietyThumbnail } from "@/components/illustrations/VarietyThumbnail";
import { TrayPicture } from "@/components/varieties/TrayPicture";
import { LEAF_SHAPES } from "@/domain/varieties/variety";

const COLOR_FIELDS = [
  { name: "leafColor", choices: LEAF_COLOR_CHOICES },
  { name: "stemColor", choices: STEM_COLOR_CHOICES },
] as const;

function renderColorSwatch(color: string): ReactElement {
  return <View className="h-9 w-9 rounded-xl border border-border" style={{ backgroundColor: color }} />;
}

export function IllustrationFields({ form: { control } }: VarietyFormSectionProps): ReactElement {
  const { t } = useTranslation("handbook");
  const {
    field: { value: illustration, onChange },
  } = useController({ control, name: "illustration" });
  const [initialIllustration] = useState(illustration);

  return (
    <>
      <TrayPicture illustration={illustration} stage="harvest" />
      <SwatchField
        label={t("picture.leafShapeLabel")}
        options={LEAF_SHAPES.map((value) => ({ value, label: t(`picture.leafShape.${value}`) }))}
        value={illustration.leafShape}
        onChange={(leafShape) => {
          onChange({ ...illustration, leafShape });
        }}
        renderSwatch={(leafShape) => (
          <VarietyThumbnail illustration={{ ...illustration, leafShape }} size={42} />
        )}
      />
      {COLOR_FIELDS.map(({ name, choices }) => {
        const options = choices.map((choice) => ({
          value: choice.color,
          label: t(`picture.color.${choice.name}`),
        }));
        // A copy of a bundled variety starts with a color that is not among the choices.
        const initialOption = { value: initialIllustration[name], label: t("picture.color.original") };
        const hasInitialColor = options.some((option) => option.value === initialOption.value);
        return (
          <SwatchField
            key={name}
            label={t(`picture.${name}Label`)}
            options={hasInitialColor ? options : [initialOption, ...options]}
            value={illustration[name]}
            onChange={(color) => {
              onChange({ ...illustration, [name]: color });
            }}
            renderSwatch={renderColorSwatch}
          />
        );
      })}
    </>
  );
}
