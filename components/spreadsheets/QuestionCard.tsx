import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import { RadioGroup } from "@/components/common/RadioGroup";
import { useFormatters } from "@/components/hooks/useFormatters";
import type { DateOrder } from "@/domain/spreadsheets/dateCell";
import type {
  ChartTraySize,
  Question,
  WeightBasis,
  WeightUnitOption,
} from "@/domain/spreadsheets/importTypes";
import { shortenCell } from "@/store/spreadsheets/importText";

interface QuestionCardProps {
  question: Question;
  answer: string | undefined;
  onChange: (answer: string) => void;
}

export function QuestionCard({ question, answer, onChange }: QuestionCardProps): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const { formatDateWithYear } = useFormatters();
  const title = t(`question.${question.type}`, {
    example: question.example,
    heading: shortenCell(question.heading),
  });

  function describeOption({ value, reading = value }: Question["options"][number]): {
    label: string;
    subtitle?: string;
  } {
    switch (question.type) {
      case "dateOrder":
        return { label: formatDateWithYear(reading), subtitle: t(`question.order.${value as DateOrder}`) };
      case "decimalSeparator":
        return {
          label: reading,
          subtitle: t(question.example.includes(value) ? "question.decimal" : "question.thousands"),
        };
      case "weightUnit":
        return { label: t(`question.unit.${value as WeightUnitOption}`) };
      case "weightBasis":
        return { label: t(`question.basis.${value as WeightBasis}`) };
      case "traySize":
        return { label: t(`question.size.${value as ChartTraySize}`) };
      case "year":
        return { label: value };
    }
  }

  return (
    <Card padding="rows">
      <ListRow
        icon={answer === undefined ? "help" : "check"}
        tone={answer === undefined ? "light" : "accent"}
        title={title}
        subtitle={t("question.hint")}
      />
      <RadioGroup
        label={title}
        value={answer ?? null}
        options={question.options.map((option) => ({ value: option.value, ...describeOption(option) }))}
        onChange={onChange}
      />
    </Card>
  );
}
