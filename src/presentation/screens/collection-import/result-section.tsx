import { Button } from '@presentation/components/buttons/button';
import { Card } from '@presentation/components/layout/card';
import { Section } from '@presentation/components/layout/section';
import { RowGroup } from '@presentation/components/lists/row-group';
import { Sheet } from '@presentation/components/sheets/sheet';
import { collectionImportStrings as strings } from '@presentation/strings/collection-import';
import { commonStrings } from '@presentation/strings/common';
import { SPACING } from '@presentation/theme/tokens';
import { FlashList } from '@shopify/flash-list';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const INLINE_ROW_COUNT = 4;

interface ResultSectionProps<Item> {
  label: string;
  items: Item[];
  Row: ComponentType<{ item: Item }>;
}

/** Shows the first few `items`, and all of them in a virtualized sheet. Without items it shows nothing. */
export function ResultSection<Item>({ label, items, Row }: ResultSectionProps<Item>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  if (items.length === 0) return null;
  // The button takes the space of one row, so it never replaces only one.
  const inlineItems = items.length > INLINE_ROW_COUNT + 1 ? items.slice(0, INLINE_ROW_COUNT) : items;
  return (
    <Section label={label} count={items.length}>
      <RowGroup>
        {inlineItems.map((item, index) => (
          <Row key={index} item={item} />
        ))}
        {items.length > inlineItems.length && (
          <Button
            variant="text"
            label={strings.formatShowAllLabel(items.length)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <Sheet
          title={label}
          isFullHeight
          footer={<Button label={commonStrings.done} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <FlashList
            data={items}
            // No row takes focus, so a keyboard needs the list itself to scroll it.
            tabIndex={0}
            contentContainerStyle={styles.list}
            renderItem={({ item }) => (
              <Card style={styles.card}>
                <Row item={item} />
              </Card>
            )}
          />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter },
  card: { marginBottom: SPACING.sm },
});
