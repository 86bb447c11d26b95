import type { CookbookSummary } from '@domain/cookbooks/cookbook';
import { Button } from '@presentation/components/buttons/button';
import { IconButton } from '@presentation/components/buttons/icon-button';
import { SkeletonBlock } from '@presentation/components/feedback/skeleton';
import { AppText } from '@presentation/components/text/app-text';
import { CookbookCover } from '@presentation/screens/cookbooks/cookbook-cover';
import { cookbookDetailStrings, cookbookStrings, coverStrings } from '@presentation/strings/cookbooks';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface CookbookHeaderProps {
  cookbook: CookbookSummary;
  onChangeCover: () => void;
  onAddRecipes: () => void;
}

export function CookbookHeader({ cookbook, onChangeCover, onAddRecipes }: CookbookHeaderProps): ReactNode {
  const navigation = useNavigation();
  const hasRecipes = cookbook.recipeCount > 0;
  return (
    <View style={styles.header}>
      <View>
        <CookbookCover cookbook={cookbook} iconSize={56} isLarge style={styles.cover} />
        <IconButton
          icon="image-outline"
          label={coverStrings.changeCover}
          onPress={onChangeCover}
          style={styles.coverButton}
        />
      </View>
      <View>
        <AppText role="heading" variant="recipeTitle">
          {cookbook.name}
        </AppText>
        {hasRecipes && (
          <AppText variant="callout" color="textSecondary">
            {cookbookStrings.formatRecipeCount(cookbook.recipeCount)}
          </AppText>
        )}
      </View>
      {hasRecipes && (
        <View style={styles.actions}>
          <Button
            icon="add"
            label={cookbookDetailStrings.addRecipes}
            onPress={onAddRecipes}
            style={styles.action}
          />
          <Button
            variant="tonal"
            icon="print-outline"
            label={cookbookDetailStrings.exportPdf}
            onPress={() => navigation.navigate('PdfExport', { cookbookId: cookbook.id })}
            style={styles.action}
          />
        </View>
      )}
    </View>
  );
}

export function CookbookHeaderSkeleton(): ReactNode {
  return (
    <View style={styles.header}>
      <SkeletonBlock style={styles.cover} />
      <SkeletonBlock style={styles.skeletonName} />
      <SkeletonBlock style={styles.skeletonActions} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
  cover: { width: '100%', aspectRatio: 1.9, borderRadius: RADII.card },
  coverButton: { position: 'absolute', end: SPACING.sm, bottom: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  skeletonName: { width: '55%', height: 28, marginVertical: SPACING.md },
  skeletonActions: { height: SIZES.row, borderRadius: RADII.control },
});
