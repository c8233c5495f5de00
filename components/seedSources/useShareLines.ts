import { useTranslation } from "react-i18next";

import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useServices } from "@/components/hooks/useServices";

export function formatSection(heading: string, lines: readonly string[]): string[] {
  return lines.length === 0 ? [] : ["", heading, ...lines];
}

/** Returns a function that opens the share sheet for a text file of `lines`. */
export function useShareLines(): (fileName: string, lines: readonly string[]) => void {
  const { t } = useTranslation("seedSources");
  const { files } = useServices();
  const { runTask } = useGuardedTask();
  return (name, lines) => {
    runTask(() => files.shareFile({ name, mimeType: "text/plain", text: `${lines.join("\n")}\n` }), {
      context: "seedSources.share",
      failureMessage: t("shareFailed"),
    });
  };
}
