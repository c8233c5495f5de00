import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Header } from "@/components/common/Header";
import { HeroCard } from "@/components/common/HeroCard";
import { ListRow } from "@/components/common/ListRow";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { ARTICLE_TOPICS, TOPIC_STAGES } from "@/components/guide/guideTopics";
import { TrayPicture } from "@/components/varieties/TrayPicture";
import type { GuideTopic, ScreenProps } from "@/components/navigation/routes";
import type { RowContentProps } from "@/components/common/RowContent";
import { useAppearance } from "@/components/theme/useAppearance";
import { DEFAULT_ILLUSTRATION } from "@/domain/varieties/variety";

export default function GuideScreen({ navigation }: ScreenProps<"Guide">): ReactElement {
  const { t } = useTranslation("guide");
  const { isLargeText } = useAppearance();

  function renderTopic(
    topic: GuideTopic,
    picture: Pick<RowContentProps, "icon" | "tone" | "leading">,
  ): ReactElement {
    return (
      <Card key={topic} padding="rows">
        <ListRow
          {...picture}
          title={t(`topics.${topic}.title`)}
          subtitle={t(`topics.${topic}.summary`)}
          onPress={() => {
            navigation.navigate("GuideTopic", { topic });
          }}
        />
      </Card>
    );
  }

  return (
    <Screen header={<Header title={t("title")} />}>
      <HeroCard className="gap-1">
        <AppText variant="title" color="onHero" isHeading>
          {t("introTitle")}
        </AppText>
        <AppText color="onHero">{t("intro")}</AppText>
      </HeroCard>
      {renderTopic("troubleshooting", { icon: "stethoscope", tone: "light" })}
      <Section title={t("basics")}>
        {ARTICLE_TOPICS.map((topic) =>
          renderTopic(topic, {
            leading: !isLargeText && (
              <View className="-ml-1 w-24">
                <TrayPicture illustration={DEFAULT_ILLUSTRATION} stage={TOPIC_STAGES[topic][0]} isCompact />
              </View>
            ),
          }),
        )}
      </Section>
    </Screen>
  );
}
