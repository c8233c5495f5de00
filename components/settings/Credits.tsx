import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import dataSources from "@/assets/dataSources.json";
import { OPEN_DYSLEXIC_LICENSE } from "@/assets/fonts/openDyslexicLicense";
import { AppText } from "@/components/common/AppText";
import { Disclosure } from "@/components/common/Disclosure";
import { Icon } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import type { RowContentProps } from "@/components/common/RowContent";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useServices } from "@/components/hooks/useServices";
import { RowSection } from "@/components/settings/RowSection";

const INATURALIST_URL = "https://www.inaturalist.org";

function LinkRow({ url, ...contentProps }: RowContentProps & { url: string }): ReactElement {
  const { t } = useTranslation("settings");
  const { links } = useServices();
  const { runTask } = useGuardedTask();
  return (
    <ListRow
      {...contentProps}
      trailing={<Icon name="open-in-new" size={18} color="textMuted" />}
      onPress={() => {
        runTask(() => links.openUrl(url), {
          context: "Opening a credit",
          failureMessage: t("about.linkFailed"),
        });
      }}
    />
  );
}

export function Credits(): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <RowSection title={t("about.credits.title")}>
      <Disclosure
        icon="book-open-variant"
        title={t("about.credits.growingData.title")}
        subtitle={t("about.credits.growingData.subtitle", { sourceCount: dataSources.length })}
      >
        <View>
          {dataSources.map(({ publisher, title, url }) => (
            <LinkRow key={`${publisher}/${title}`} title={publisher} subtitle={title} url={url} />
          ))}
        </View>
      </Disclosure>
      <LinkRow
        icon="leaf"
        tone="presoak"
        title={t("about.credits.taxonomy.title")}
        subtitle={t("about.credits.taxonomy.subtitle")}
        url={INATURALIST_URL}
      />
      <Disclosure
        icon="format-font"
        tone="blackout"
        title={t("about.credits.font.title")}
        subtitle={t("about.credits.font.subtitle")}
      >
        <AppText variant="caption" color="textMuted">
          {OPEN_DYSLEXIC_LICENSE}
        </AppText>
      </Disclosure>
    </RowSection>
  );
}
