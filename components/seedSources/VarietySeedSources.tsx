import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import { useServices } from "@/components/hooks/useServices";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { BundledSuppliers } from "@/components/seedSources/BundledSuppliers";
import { SupplierLink } from "@/components/seedSources/SupplierLink";
import { useSourceSummary } from "@/components/seedSources/useSourceSummary";
import { getRetailerSearchUrl } from "@/domain/seeds/seedListings";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { joinDetails } from "@/i18n/joinDetails";
import { selectVarietySeedSources } from "@/store/seeds/seedSourceSelectors";
import { selectVarietyById } from "@/store/varieties/varietySelectors";

function OwnSourceCard({ source }: { source: SeedSource }): ReactElement {
  const navigation = useAppNavigation();
  const { balanceText, priceText } = useSourceSummary(source);
  return (
    <Card padding="rows">
      <ListRow
        icon="seed-outline"
        tone="stack"
        title={source.supplierName}
        subtitle={joinDetails([balanceText, priceText])}
        onPress={() => {
          navigation.navigate("SeedSourceDetail", { seedSourceId: source.id });
        }}
      />
      {source.url !== "" && <SupplierLink url={source.url} isAffiliate={source.isAffiliate} icon="web" />}
    </Card>
  );
}

/** The "Seed sources" section of a variety: the grower's own sources, then the bundled listings. */
export function VarietySeedSources({ varietyId }: { varietyId: string }): ReactElement {
  const { t } = useTranslation("seedSources");
  const navigation = useAppNavigation();
  const { affiliateTag } = useServices().config;
  const variety = useAppSelector((state) => selectVarietyById(state, varietyId));
  const sources = useAppSelector((state) => selectVarietySeedSources(state, varietyId));
  const retailerUrl = variety && getRetailerSearchUrl(variety, affiliateTag);
  const addAction = {
    label: t("add"),
    accessibilityLabel: t("addSource"),
    onPress: (): void => {
      navigation.navigate("SeedSourceEditor", { varietyId });
    },
  };
  return (
    <Section title={t("title")} action={addAction}>
      {sources.map((source) => (
        <OwnSourceCard key={source.id} source={source} />
      ))}
      <BundledSuppliers varietyId={varietyId} />
      {variety && retailerUrl !== undefined && (
        <Card padding="rows">
          <SupplierLink
            url={retailerUrl}
            isAffiliate
            disclosure={affiliateTag === null ? undefined : t("link.associateDisclosure")}
            icon="cart-outline"
            title={t("listings.retailer")}
            subtitle={t("listings.retailerSubtitle", { name: variety.name })}
          />
        </Card>
      )}
    </Section>
  );
}
