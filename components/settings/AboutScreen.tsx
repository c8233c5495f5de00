import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Header } from "@/components/common/Header";
import { HeroCard } from "@/components/common/HeroCard";
import { ListRow } from "@/components/common/ListRow";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { useServices } from "@/components/hooks/useServices";
import { Credits } from "@/components/settings/Credits";
import { RowSection } from "@/components/settings/RowSection";
import { HeroTrayPicture } from "@/components/varieties/HeroTrayPicture";
import { DEFAULT_ILLUSTRATION } from "@/domain/varieties/variety";

/** Keep in step with the table in docs/privacy.md. */
const DATA_FLOWS = [
  { name: "lookup", icon: "magnify", tone: "accent" },
  { name: "sync", icon: "monitor-cellphone", tone: "presoak" },
  { name: "links", icon: "link-variant", tone: "stack" },
  { name: "files", icon: "share-variant-outline", tone: "light" },
  { name: "deviceBackup", icon: "cloud-outline", tone: "blackout" },
] as const;

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation(["settings", "app"]);
  const { config } = useServices();
  return (
    <Screen header={<Header title={t("about.title")} />}>
      <HeroCard className="items-center gap-1">
        <HeroTrayPicture illustration={DEFAULT_ILLUSTRATION} className="mb-1 w-44" />
        <AppText variant="display" color="onHero">
          {t("app:name")}
        </AppText>
        <AppText variant="caption" color="onHero">
          {t("about.version", { version: config.appVersion })}
        </AppText>
        <AppText color="onHero" className="pt-1 text-center">
          {t("about.privacy.summary")}
        </AppText>
      </HeroCard>
      <Credits />
      <RowSection title={t("about.privacy.title")}>
        {DATA_FLOWS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`about.privacy.${name}.title`)}
            subtitle={t(`about.privacy.${name}.subtitle`)}
          />
        ))}
      </RowSection>
      <Section title={t("about.affiliate.title")}>
        <Card className="gap-2">
          <AppText>{t("about.affiliate.message")}</AppText>
          {config.affiliateTag !== null && <AppText>{t("about.affiliate.associate")}</AppText>}
        </Card>
      </Section>
    </Screen>
  );
}
