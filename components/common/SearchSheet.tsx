import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ButtonProps } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { SearchField } from "@/components/common/SearchField";
import { SearchResultList } from "@/components/common/SearchResultList";
import { Sheet, type SheetProps } from "@/components/common/Sheet";

interface SearchListProps<Item> {
  /** The search field's placeholder and accessible name. */
  searchLabel: string;
  /** Returns the items that match `query`, which is empty each time that the sheet opens. */
  searchItems: (query: string) => readonly Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Replaces the default advice under "No matches". */
  noMatchMessage?: string;
  getNoMatchAction?: (query: string) => ButtonProps;
}

function SearchList<Item>({
  searchLabel,
  searchItems,
  getItemKey,
  renderItem,
  noMatchMessage,
  getNoMatchAction,
}: SearchListProps<Item>): ReactElement {
  const { t } = useTranslation("common");
  const [query, setQuery] = useState("");
  return (
    <>
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      <SearchResultList
        searchKey={query}
        data={searchItems(query)}
        keyExtractor={getItemKey}
        renderItem={({ item }) => renderItem(item)}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            tone="neutral"
            title={t("noMatch.title")}
            message={noMatchMessage ?? t("noMatch.message")}
            action={getNoMatchAction?.(query)}
          />
        }
      />
    </>
  );
}

export function SearchSheet<Item>({
  isOpen,
  title,
  onClose,
  ...listProps
}: SearchListProps<Item> & Pick<SheetProps, "isOpen" | "title" | "onClose">): ReactElement {
  return (
    <Sheet isFullHeight isOpen={isOpen} title={title} onClose={onClose}>
      <SearchList {...listProps} />
    </Sheet>
  );
}
