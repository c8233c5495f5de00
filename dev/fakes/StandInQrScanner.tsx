import { type ReactElement, useState } from "react";
import { Pressable, Text, View } from "react-native";

import { STAND_IN_COLORS, StandInInput } from "@/dev/fakes/StandInInput";
import type { QrScannerProps } from "@/services/AppServices";

/** Dark in every theme, like a camera preview. */
export function StandInQrScanner({ onScan }: QrScannerProps): ReactElement {
  const [text, setText] = useState("");
  const [hasScanned, setHasScanned] = useState(false);
  const colors = STAND_IN_COLORS.dark;
  return (
    <View className="flex-1 justify-center gap-3 p-5" style={{ backgroundColor: colors.background }}>
      <StandInInput label="Scanned text" colorScheme="dark" value={text} onChangeText={setText} />
      <Pressable
        role="button"
        disabled={hasScanned}
        className="min-h-12 items-center justify-center rounded-full px-4 active:opacity-70"
        style={{ backgroundColor: colors.text }}
        onPress={() => {
          setHasScanned(true);
          onScan(text);
        }}
      >
        <Text style={{ color: colors.background }}>Simulate scan</Text>
      </Pressable>
    </View>
  );
}
