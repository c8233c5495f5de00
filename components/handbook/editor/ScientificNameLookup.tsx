import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { ListRow } from "@/components/common/ListRow";
import { Sheet } from "@/components/common/Sheet";
import { useAnnouncement } from "@/components/common/useAnnouncement";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch } from "@/components/hooks/useStore";
import { joinDetails } from "@/i18n/joinDetails";
import type { TaxonMatch } from "@/services/TaxonomyLookup";
import { logError } from "@/store/errors/logError";

type LookupState =
  | { status: "idle" | "loading" }
  | { status: "nameMissing" | "noMatch" | "failed"; name: string }
  | { status: "matched"; matches: TaxonMatch[] };

interface ScientificNameLookupProps {
  name: string;
  onChoose: (match: TaxonMatch) => void;
}

export function ScientificNameLookup({ name, onChoose }: ScientificNameLookupProps): ReactElement {
  const { t } = useTranslation("handbook");
  const { taxonomyLookup } = useServices();
  const dispatch = useAppDispatch();
  const [lookup, setLookup] = useState<LookupState>({ status: "idle" });
  // A message is about the name that was looked up, so it disappears when the name changes.
  const message =
    "name" in lookup && lookup.name === name ? t(`lookup.${lookup.status}`, { name }) : undefined;
  useAnnouncement(message);

  async function lookUpName(): Promise<void> {
    if (name === "") {
      setLookup({ status: "nameMissing", name });
      return;
    }
    Keyboard.dismiss();
    setLookup({ status: "loading" });
    try {
      const matches = await taxonomyLookup.findTaxa(name);
      setLookup(matches.length === 0 ? { status: "noMatch", name } : { status: "matched", matches });
    } catch (error) {
      dispatch(logError(error, "taxonomyLookup"));
      setLookup({ status: "failed", name });
    }
  }

  function closeMatches(): void {
    setLookup({ status: "idle" });
  }

  return (
    <View className="gap-1.5">
      <Button
        variant="secondary"
        isCompact
        icon="web"
        className="self-start"
        label={t("lookup.button")}
        isLoading={lookup.status === "loading"}
        onPress={() => void lookUpName()}
      />
      <AppText variant="caption" color="textMuted" className="px-1">
        {t("lookup.privacy")}
      </AppText>
      {message !== undefined && <Banner tone="light" message={message} />}
      {lookup.status === "matched" && (
        <Sheet isOpen title={t("lookup.title")} onClose={closeMatches}>
          <View>
            {lookup.matches.map((match) => (
              <ListRow
                key={match.id}
                icon="leaf"
                title={match.scientificName}
                subtitle={joinDetails([match.commonName, match.rank])}
                onPress={() => {
                  closeMatches();
                  onChoose(match);
                }}
              />
            ))}
          </View>
          <AppText variant="caption" color="textMuted">
            {t("lookup.credit")}
          </AppText>
        </Sheet>
      )}
    </View>
  );
}
