import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon, type IconName } from "@/components/common/Icon";
import { ROW_CLASS, RowContent } from "@/components/common/RowContent";
import { useToast } from "@/components/common/useToast";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useServices } from "@/components/hooks/useServices";
import { parseLink } from "@/domain/seeds/link";

interface SupplierLinkProps {
  url: string;
  isAffiliate: boolean;
  /** Replaces the general disclosure of an affiliate link. */
  disclosure?: string;
  /** Defaults to "Open" and the host. */
  title?: string;
  subtitle?: string;
  icon?: IconName;
  /** A control drawn beside the link. */
  action?: ReactNode;
}

/** A row that opens `url` in the system browser. Every supplier link goes through it, for the disclosure. */
export function SupplierLink({
  url,
  isAffiliate,
  disclosure,
  title,
  subtitle,
  icon,
  action,
}: SupplierLinkProps): ReactElement {
  const { t } = useTranslation("seedSources");
  const { links } = useServices();
  const { showToast } = useToast();
  const { runTask } = useGuardedTask();
  const link = parseLink(url);

  function openLink(): void {
    if (link === undefined) showToast({ message: t("link.refused"), tone: "danger" });
    else
      runTask(() => links.openUrl(link.url), {
        context: "seedSources.openLink",
        failureMessage: t("link.failed"),
      });
  }

  return (
    <View>
      <View className="flex-row items-center gap-3">
        <Pressable role="link" onPress={openLink} className={`flex-1 active:opacity-60 ${ROW_CLASS}`}>
          <RowContent
            title={title ?? (link ? t("link.open", { host: link.host }) : t("link.unusable"))}
            subtitle={subtitle}
            icon={icon}
            tone="accent"
          />
          <Icon name={link ? "open-in-new" : "link-variant-off"} size={20} color="textMuted" />
        </Pressable>
        {action}
      </View>
      {isAffiliate && (
        <AppText variant="caption" color="textMuted" className="pb-2.5">
          {disclosure ?? t("link.disclosure")}
        </AppText>
      )}
    </View>
  );
}
