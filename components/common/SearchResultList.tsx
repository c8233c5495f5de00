import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";

interface SearchResultListProps<Item> extends FlashListProps<Item> {
  /** Identifies the query and filters. The list scrolls to the top when it changes. Omit it to keep the offset. */
  searchKey?: string;
}

/** A virtualized list that a SearchField filters. Its rows take taps while the keyboard is open. */
export function SearchResultList<Item>({
  searchKey,
  ...listProps
}: SearchResultListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Anchoring a visible row would scroll new matches above it out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
