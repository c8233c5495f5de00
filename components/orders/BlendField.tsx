import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import type { FieldProps } from "@/components/common/Field";
import { SelectField } from "@/components/common/SelectField";
import { useServices } from "@/components/hooks/useServices";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { selectBlends } from "@/store/orders/orderSelectors";

interface BlendFieldProps extends FieldProps {
  /** Empty until a blend is chosen. */
  blendId: string;
  onChange: (blendId: string) => void;
}

/** A blend that is created from this field becomes its value. */
export function BlendField({ blendId, onChange, ...fieldProps }: BlendFieldProps): ReactElement {
  const { t } = useTranslation("orders");
  const navigation = useAppNavigation();
  const blends = useAppSelector(selectBlends);
  const [newBlendId] = useState(useServices().createId);
  const isEmpty = blendId === "";
  const isNewBlendSaved = blends.some(({ id }) => id === newBlendId);

  useEffect(() => {
    if (isEmpty && isNewBlendSaved) onChange(newBlendId);
  }, [isEmpty, isNewBlendSaved, newBlendId, onChange]);

  return (
    <View>
      <SelectField
        {...fieldProps}
        placeholder={t("editor.chooseBlend")}
        options={blends.map(({ id, name }) => ({ value: id, label: name }))}
        value={blendId}
        onChange={onChange}
      />
      {isEmpty && (
        <Button
          variant="text"
          className="self-start"
          label={t("list.newBlend")}
          onPress={() => navigation.navigate("BlendEditor", { blendId: newBlendId })}
        />
      )}
    </View>
  );
}
