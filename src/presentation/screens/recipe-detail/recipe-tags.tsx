import type { Tag } from '@domain/tags/tag';
import { Chip } from '@presentation/components/tags/chip';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { recipeDetailStrings } from '@presentation/strings/recipe-detail';
import { SPACING } from '@presentation/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const COLLAPSED_TAG_COUNT = 3;

export function RecipeTags({ tags }: { tags: Tag[] }): ReactNode {
  const navigation = useNavigation<RootScreenProps<'RecipeDetail'>['navigation']>();
  const [isExpanded, setIsExpanded] = useState(false);
  const overflowCount = tags.length - COLLAPSED_TAG_COUNT;
  // A single extra tag is about as wide as the chip that would hide it.
  const isCollapsible = overflowCount > 1;
  const visibleTags = isCollapsible && !isExpanded ? tags.slice(0, COLLAPSED_TAG_COUNT) : tags;

  return (
    <View style={styles.chips}>
      {visibleTags.map((tag) => (
        <Chip
          key={tag.id}
          text={tag.name}
          caption={recipeDetailStrings.tagCaption}
          aria-label={`${tag.name}, ${recipeDetailStrings.tagCaption}`}
          accessibilityHint={recipeDetailStrings.tagHint}
          onPress={() => navigation.popTo('Tabs', { screen: 'Library', params: { tagId: tag.id } })}
        />
      ))}
      {isCollapsible && (
        <Chip
          variant="outlined"
          text={
            isExpanded ? recipeDetailStrings.fewerTags : recipeDetailStrings.formatMoreTags(overflowCount)
          }
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
