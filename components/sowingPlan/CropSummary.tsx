import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { ProductPicture } from "@/components/orders/ProductPicture";

interface CropSummaryProps {
  varietyId: string;
  name: string;
  /** Drawn opposite the name. */
  figure: ReactNode;
  subtitle: string;
  children?: ReactNode;
}

/** The picture and text that the plan's cards share. */
export function CropSummary({ varietyId, name, figure, subtitle, children }: CropSummaryProps): ReactElement {
  return (
    <View className="flex-row items-start gap-3">
      <ProductPicture varietyId={varietyId} size={52} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText weight="semibold" className="shrink">
            {name}
          </AppText>
          {figure}
        </View>
        <AppText variant="caption">{subtitle}</AppText>
        {children}
      </View>
    </View>
  );
}
