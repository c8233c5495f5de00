import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { TrayIllustration } from "@/components/illustrations/TrayIllustration";
import type { TrayGroup } from "@/domain/trays/trayGroups";
import { DEFAULT_ILLUSTRATION } from "@/domain/varieties/variety";
import { selectFirstMatchingGroup } from "@/store/trays/traySelectors";

const GROUP_STAGES = { growing: "light", planned: "planned", finished: "harvested" } as const;

export function EmptyGroup({ group, onPlant }: { group: TrayGroup; onPlant: () => void }): ReactElement {
  const { t } = useTranslation("plantings");
  return (
    <EmptyState
      illustration={
        <View className="w-64 max-w-full">
          <TrayIllustration illustration={DEFAULT_ILLUSTRATION} stage={GROUP_STAGES[group]} />
        </View>
      }
      title={t(`trays.empty.${group}.title`)}
      message={t(`trays.empty.${group}.message`)}
      action={group === "finished" ? undefined : { label: t("trays.empty.action"), onPress: onPlant }}
    />
  );
}

interface NoMatchProps {
  query: string;
  onSelectGroup: (group: TrayGroup) => void;
}

export function NoMatch({ query, onSelectGroup }: NoMatchProps): ReactElement {
  const { t } = useTranslation(["plantings", "common"]);
  const otherGroup = useAppSelector((state) => selectFirstMatchingGroup(state, query));
  return (
    <EmptyState
      illustration={<SpotIllustration name="search" />}
      title={t("common:noMatch.title")}
      message={t(otherGroup ? "trays.noMatch.otherGroupMessage" : "trays.noMatch.message")}
      action={
        otherGroup && {
          label: t("trays.noMatch.otherGroup", { group: t(`trays.group.${otherGroup}`) }),
          variant: "secondary",
          onPress: () => {
            onSelectGroup(otherGroup);
          },
        }
      }
    />
  );
}
