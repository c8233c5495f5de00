import type { ComponentProps, ReactElement } from "react";

import { Banner } from "@/components/common/Banner";
import { EmptyState } from "@/components/common/EmptyState";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";

interface FileIntroductionProps {
  illustrationName: ComponentProps<typeof SpotIllustration>["name"];
  title: string;
  message: string;
  /** Why the picked file was refused. It replaces the introduction. */
  refusal: { title: string; message: string } | null;
  onDismissRefusal: () => void;
}

/** Heads a screen on which the grower picks a file. */
export function FileIntroduction({
  illustrationName,
  title,
  message,
  refusal,
  onDismissRefusal,
}: FileIntroductionProps): ReactElement {
  if (refusal !== null) return <Banner tone="danger" {...refusal} onDismiss={onDismissRefusal} />;
  return (
    <EmptyState illustration={<SpotIllustration name={illustrationName} />} title={title} message={message} />
  );
}
