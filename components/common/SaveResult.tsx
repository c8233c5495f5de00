import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { useAppNavigation } from "@/components/navigation/routes";
import { selectStorageStatus } from "@/store/persistence/storageStatusSlice";

interface ResultText {
  title: string;
  message: string;
}

interface SaveResultProps {
  headerTitle: string;
  savedText: ResultText;
  /** Shown until a retry of the failed write succeeds. */
  unsavedText: ResultText;
  closeLabel: string;
  undoLabel: string;
  onUndo: () => void;
}

/** Ends an import or a restore. Has no footer, where a double tap on the confirm button would close it. */
export function SaveResult({
  headerTitle,
  savedText,
  unsavedText,
  closeLabel,
  undoLabel,
  onUndo,
}: SaveResultProps): ReactElement {
  const navigation = useAppNavigation();
  const { hasWriteFailed } = useAppSelector(selectStorageStatus);
  return (
    <Screen header={<Header title={headerTitle} />}>
      <View className="grow justify-center">
        <EmptyState
          illustration={<SpotIllustration name={hasWriteFailed ? "warning" : "done"} />}
          {...(hasWriteFailed ? unsavedText : savedText)}
          action={{ label: closeLabel, onPress: () => navigation.goBack() }}
        />
        <Button label={undoLabel} icon="undo" variant="text" onPress={onUndo} />
      </View>
    </Screen>
  );
}
