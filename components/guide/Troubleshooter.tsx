import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Disclosure } from "@/components/common/Disclosure";

const SYMPTOMS = [
  { name: "fuzz", icon: "bacteria-outline", tone: "blackout" },
  { name: "fallingOver", icon: "arrow-down-right", tone: "stack" },
  { name: "patchy", icon: "dots-hexagon", tone: "stack" },
  { name: "leggy", icon: "arrow-expand-vertical", tone: "accent" },
  { name: "yellow", icon: "leaf", tone: "light" },
  { name: "hulls", icon: "seed-outline", tone: "stack" },
  { name: "smell", icon: "water-alert-outline", tone: "presoak" },
] as const;

const SYMPTOM_PARTS = ["signs", "remedy", "prevention"] as const;

export function Troubleshooter(): ReactElement {
  const { t } = useTranslation("guide");
  return (
    <>
      <AppText color="textMuted">{t("topics.troubleshooting.summary")}</AppText>
      {SYMPTOMS.map(({ name, icon, tone }) => (
        <Card key={name} padding="rows">
          <Disclosure title={t(`symptoms.${name}.title`)} icon={icon} tone={tone}>
            {SYMPTOM_PARTS.map((part) => (
              <View key={part} accessible className="gap-0.5">
                <AppText variant="caption" weight="bold" color="accent">
                  {t(`symptomPart.${part}`)}
                </AppText>
                <AppText>{t(`symptoms.${name}.${part}`)}</AppText>
              </View>
            ))}
          </Disclosure>
        </Card>
      ))}
    </>
  );
}
