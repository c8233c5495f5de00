import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { GuideArticle } from "@/components/guide/GuideArticle";
import { getNextTopic } from "@/components/guide/guideTopics";
import { Troubleshooter } from "@/components/guide/Troubleshooter";
import type { ScreenProps } from "@/components/navigation/routes";

export default function GuideTopicScreen({ route, navigation }: ScreenProps<"GuideTopic">): ReactElement {
  const { topic } = route.params;
  const { t } = useTranslation("guide");
  const header = <Header title={t(`topics.${topic}.title`)} />;
  if (topic === "troubleshooting") {
    return (
      <Screen header={header}>
        <Troubleshooter />
      </Screen>
    );
  }

  const nextTopic = getNextTopic(topic);
  return (
    <Screen header={header}>
      <GuideArticle topic={topic} />
      <Button
        variant="secondary"
        className="mt-2"
        label={t("next", { title: t(`topics.${nextTopic}.title`) })}
        onPress={() => {
          navigation.replace("GuideTopic", { topic: nextTopic });
        }}
      />
    </Screen>
  );
}
