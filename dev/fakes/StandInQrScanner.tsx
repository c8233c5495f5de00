import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { TextField } from "@/components/common/TextField";
import type { QrScannerProps } from "@/services/AppServices";

/** Replaces the camera preview with a field for the text that a QR code would hold. */
export function StandInQrScanner({ onScan }: QrScannerProps): ReactElement {
  const [text, setText] = useState("");
  const [hasScanned, setHasScanned] = useState(false);
  return (
    <View className="flex-1 justify-center gap-3 bg-surface p-5">
      <TextField
        label="Scanned text"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      <Button
        label="Simulate scan"
        isDisabled={hasScanned}
        onPress={() => {
          setHasScanned(true);
          onScan(text);
        }}
      />
    </View>
  );
}
