import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { FieldProps } from "@/components/common/Field";
import { PressableField } from "@/components/common/PressableField";
import { useAppSelector } from "@/components/hooks/useStore";
import { VarietyThumbnail } from "@/components/illustrations/VarietyThumbnail";
import { VarietySheet } from "@/components/varieties/VarietySheet";
import type { Variety } from "@/domain/varieties/variety";
import { selectVarietyById } from "@/store/varieties/varietySelectors";

interface VarietyFieldProps extends FieldProps {
  /** An empty or unknown id shows the placeholder. */
  varietyId: string | null | undefined;
  onChange: (varietyId: string, variety: Variety) => void;
  isInitiallyOpen?: boolean;
}

export function VarietyField({
  varietyId,
  onChange,
  isInitiallyOpen = false,
  ...fieldProps
}: VarietyFieldProps): ReactElement {
  const { t } = useTranslation("newPlanting");
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const variety = useAppSelector((state) => selectVarietyById(state, varietyId ?? ""));
  return (
    <>
      <PressableField
        {...fieldProps}
        value={variety?.name ?? null}
        placeholder={t("varietySheet.title")}
        leading={variety && <VarietyThumbnail illustration={variety.illustration} size={36} />}
        onPress={() => setIsOpen(true)}
      />
      <VarietySheet
        isOpen={isOpen}
        selectedVarietyId={varietyId}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
