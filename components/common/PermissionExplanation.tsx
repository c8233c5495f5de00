import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { Button, type ButtonProps } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import type { IconName } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import type { Tone } from "@/components/theme/colors";

interface PermissionExplanationProps {
  /** Drawn as a large badge, where there is no illustration. */
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message?: string;
  reasons: readonly { icon: IconName; title: string; subtitle?: string; tone?: Tone }[];
  privacyNote: string;
  /** Omit it to pin your own buttons in a footer. */
  allowAction?: ButtonProps;
}

/** The explanation before a system permission prompt. Put it in a Screen or a Sheet. */
export function PermissionExplanation({
  reasons,
  privacyNote,
  allowAction,
  ...introductionProps
}: PermissionExplanationProps): ReactElement {
  return (
    <View className="gap-3">
      <EmptyState {...introductionProps} />
      <Card padding="rows">
        {reasons.map((reason) => (
          <ListRow key={reason.title} {...reason} />
        ))}
      </Card>
      <Banner icon="shield-check-outline" message={privacyNote} />
      {allowAction && <Button {...allowAction} />}
    </View>
  );
}
