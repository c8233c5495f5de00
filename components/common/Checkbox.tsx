import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/common/Icon";

interface CheckboxProps {
  /** The accessible name. It is not drawn. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => {
        onChange(!isChecked);
      }}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <View
        className={`h-[30px] w-[30px] items-center justify-center rounded-full border-2 border-accent ${isChecked ? "bg-accent" : "bg-transparent"}`}
      >
        {isChecked && <Icon name="check" size={18} color="onAccent" />}
      </View>
    </Pressable>
  );
}
