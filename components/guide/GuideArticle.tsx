import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { type ArticleTopic, TOPIC_STAGES } from "@/components/guide/guideTopics";
import { TrayPicture } from "@/components/varieties/TrayPicture";
import { DEFAULT_ILLUSTRATION } from "@/domain/varieties/variety";

export function GuideArticle({ topic }: { topic: ArticleTopic }): ReactElement {
  const { t } = useTranslation("guide");
  const sections = t(`topics.${topic}.sections`, { returnObjects: true });
  return (
    <>
      <View className="flex-row gap-2">
        {TOPIC_STAGES[topic].map((stage) => (
          <View key={stage} className="flex-1">
            <TrayPicture illustration={DEFAULT_ILLUSTRATION} stage={stage} />
          </View>
        ))}
      </View>
      <AppText variant="title" isHeading className="pt-1">
        {t(`topics.${topic}.summary`)}
      </AppText>
      {sections.map(({ title, body }, index) => (
        <View key={title} className="flex-row items-start gap-3 pt-1">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-accent-muted px-1.5">
            <AppText variant="caption" weight="bold" color="accent">
              {index + 1}
            </AppText>
          </View>
          <View className="flex-1 gap-0.5 pt-0.5">
            <AppText weight="semibold" isHeading>
              {title}
            </AppText>
            <AppText>{body}</AppText>
          </View>
        </View>
      ))}
    </>
  );
}
