import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/common/Card";
import { Disclosure } from "@/components/common/Disclosure";
import { IconButton } from "@/components/common/IconButton";
import { useAppNavigation } from "@/components/navigation/routes";
import { SupplierLink } from "@/components/seedSources/SupplierLink";
import { BUNDLED_SUPPLIERS } from "@/domain/seeds/seedListings";

/** A supplier that the grower saves becomes a source for `varietyId`. */
export function BundledSuppliers({ varietyId }: { varietyId?: string }): ReactElement {
  const { t } = useTranslation("seedSources");
  const navigation = useAppNavigation();
  return (
    <Card padding="rows">
      <Disclosure
        title={t("listings.title")}
        subtitle={t("listings.subtitle")}
        icon="storefront-outline"
        tone="stack"
      >
        <View>
          {BUNDLED_SUPPLIERS.map(({ name, url, region }) => (
            <SupplierLink
              key={url}
              url={url}
              isAffiliate={false}
              title={name}
              subtitle={t(`listings.region.${region}`)}
              action={
                <IconButton
                  icon="plus"
                  label={t("listings.save", { name })}
                  onPress={() => {
                    navigation.navigate("SeedSourceEditor", { varietyId, supplierName: name, url });
                  }}
                />
              }
            />
          ))}
        </View>
      </Disclosure>
    </Card>
  );
}
