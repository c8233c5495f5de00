import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { IconBadge } from "@/components/common/IconBadge";
import { IconButton } from "@/components/common/IconButton";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppearance } from "@/components/theme/useAppearance";
import type { TrayLabel } from "@/domain/labels/trayLabels";
import { describeLabel, renderLabelQrCode } from "@/store/labels/labelContent";

const QR_CODE_SIZE = 92;

function LabelCard({ label }: { label: TrayLabel }): ReactElement {
  const { t } = useTranslation("labels");
  const { isLargeText } = useAppearance();
  const { name, lines } = describeLabel(label, useFormatters());
  const plantingId = label.planting.id;
  const qrCode = useMemo(() => renderLabelQrCode(plantingId), [plantingId]);
  return (
    <Card padding="none" className={`gap-2 p-2.5 ${isLargeText ? "" : "flex-row items-center"}`}>
      <View accessible role="img" aria-label={t("preview.qrCode")}>
        <SvgXml xml={qrCode} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
      </View>
      <View accessible className="shrink">
        <AppText weight="bold">{name}</AppText>
        {lines.map(({ text, isBold }, index) => (
          <AppText key={index} variant="caption" weight={isBold ? "bold" : "regular"}>
            {text}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

/** Shows one label at a time. */
export function LabelPreview({ labels }: { labels: readonly TrayLabel[] }): ReactElement {
  const { t } = useTranslation("labels");
  const [requestedIndex, setRequestedIndex] = useState(0);
  const index = Math.min(requestedIndex, labels.length - 1);
  const label = labels[index];

  if (label === undefined) {
    return (
      <View className="items-center gap-2 rounded-3xl border border-dashed border-outline p-5">
        <IconBadge icon="qrcode" size={52} />
        <AppText color="textMuted" className="text-center">
          {t("preview.nothingChosen")}
        </AppText>
      </View>
    );
  }
  return (
    <View className="rounded-3xl bg-accent-muted px-3 pt-3">
      <LabelCard label={label} />
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t("preview.previous")}
          isDisabled={index === 0}
          onPress={() => setRequestedIndex(index - 1)}
        />
        <AppText variant="caption" weight="semibold" aria-live="polite" className="flex-1 text-center">
          {t("preview.position", { number: index + 1, total: labels.length })}
        </AppText>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t("preview.next")}
          isDisabled={index === labels.length - 1}
          onPress={() => setRequestedIndex(index + 1)}
        />
      </View>
    </View>
  );
}
