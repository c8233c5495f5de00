import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

/** Longer than the double-tap timeouts of iOS and Android. */
const BLOCK_DURATION_MS = 400;

const styles = StyleSheet.create({ blocked: { pointerEvents: "box-only" } });

interface DoubleTapGuardProps {
  /** Touches are ignored for BLOCK_DURATION_MS after this value changes. */
  changeKey: string;
  isBlockedOnMount?: boolean;
  children: ReactNode;
}

/** Keeps the second tap of a double tap from a button that has just replaced the tapped one. */
export function DoubleTapGuard({
  changeKey,
  isBlockedOnMount = false,
  children,
}: DoubleTapGuardProps): ReactElement {
  const [unblockedKey, setUnblockedKey] = useState(isBlockedOnMount ? undefined : changeKey);
  const isBlocked = unblockedKey !== changeKey;

  useEffect(() => {
    if (!isBlocked) return undefined;
    const timeoutId = setTimeout(() => setUnblockedKey(changeKey), BLOCK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [changeKey, isBlocked]);

  return <View style={isBlocked ? styles.blocked : undefined}>{children}</View>;
}
