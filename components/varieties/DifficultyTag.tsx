import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/components/common/Tag";
import type { Difficulty } from "@/domain/varieties/variety";

const DIFFICULTY_TONES = { easy: "accent", medium: "light", hard: "danger" } as const;

export function DifficultyTag({ difficulty }: { difficulty: Difficulty }): ReactElement {
  const { t } = useTranslation("handbook");
  return <Tag label={t(`difficulty.${difficulty}`)} tone={DIFFICULTY_TONES[difficulty]} />;
}
