import type { CountedTag } from '@domain/tags/tag';
import { collapseWhitespace, createSearchText } from '@domain/text/normalize-text';
import { Button } from '@presentation/components/buttons/button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { SearchField } from '@presentation/components/inputs/search-field';
import { Section } from '@presentation/components/layout/section';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { manageTagsStrings } from '@presentation/strings/manage-tags';
import { SPACING } from '@presentation/theme/tokens';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TagRow } from './tag-row';

interface TagListProps {
  tags: CountedTag[];
  onRename: (tag: CountedTag) => void;
  onDelete: (tag: CountedTag) => void;
}

/** Sorts by name, which puts near-duplicates such as "cookie" and "cookies" in adjacent rows. */
function createSortedEntries(tags: CountedTag[]): { tag: CountedTag; searchKey: string }[] {
  return tags
    .map((tag) => ({ tag, searchKey: createSearchText(tag.name) }))
    .sort(
      (first, second) =>
        Number(first.searchKey > second.searchKey) - Number(first.searchKey < second.searchKey),
    );
}

export function TagList({ tags, onRename, onDelete }: TagListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<CountedTag>>(null);
  const [searchText, setSearchText] = useState('');
  const entries = createSortedEntries(tags);
  const query = createSearchText(collapseWhitespace(searchText));
  const matchingTags = entries.filter(({ searchKey }) => searchKey.includes(query)).map(({ tag }) => tag);
  useAnnouncement(matchingTags.length === 0 ? manageTagsStrings.noResultsTitle : null);

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.header}>
        <SearchField
          placeholder={manageTagsStrings.search}
          value={searchText}
          onChangeText={changeSearchText}
        />
        <Section label={manageTagsStrings.listLabel} count={matchingTags.length} />
      </View>
      <FlashList
        ref={listRef}
        data={matchingTags}
        keyExtractor={(tag) => tag.id}
        renderItem={({ item, index }) => (
          <TagRow
            tag={item}
            isFirst={index === 0}
            isLast={index === matchingTags.length - 1}
            onRename={onRename}
            onDelete={onDelete}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={manageTagsStrings.noResultsTitle}
            message={manageTagsStrings.noResultsMessage}
          >
            <Button variant="tonal" label={manageTagsStrings.showAll} onPress={() => changeSearchText('')} />
          </EmptyState>
        }
        // Otherwise the list would scroll to follow a renamed tag to its new index.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: SPACING.gutter,
          paddingBottom: insets.bottom + SPACING.lg,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
