import { IconButton } from '@presentation/components/buttons/icon-button';
import { AppText } from '@presentation/components/text/app-text';
import { commonStrings } from '@presentation/strings/common';
import { recipeDetailStrings } from '@presentation/strings/recipe-detail';
import { createThemedStyles, useColors } from '@presentation/theme/theme';
import { SPACING } from '@presentation/theme/tokens';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useRecipeLayout } from './use-recipe-layout';

const FADE_DISTANCE = 32;

interface RecipeHeaderProps {
  title: string;
  hasPhoto: boolean;
  scrollOffset: SharedValue<number>;
  onEdit: () => void;
  onMore: () => void;
}

function useIsScrolledPast(scrollOffset: SharedValue<number>, threshold: number): boolean {
  const [isScrolledPast, setIsScrolledPast] = useState(false);
  useAnimatedReaction(
    () => scrollOffset.get() > threshold,
    (isPast, wasPast) => {
      if (isPast !== wasPast) scheduleOnRN(setIsScrolledPast, isPast);
    },
  );
  return isScrolledPast;
}

/** Buttons that float on the hero, and become a titled bar as the hero scrolls away. */
export function RecipeHeader({
  title,
  hasPhoto,
  scrollOffset,
  onEdit,
  onMore,
}: RecipeHeaderProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top, left, right } = useSafeAreaInsets();
  const { headerHeight, collapseOffset } = useRecipeLayout({ hasPhoto });
  const titleOffset = collapseOffset + SPACING.xl;
  const isBarShown = useIsScrolledPast(scrollOffset, collapseOffset - FADE_DISTANCE / 2);
  const isTitleShown = useIsScrolledPast(scrollOffset, titleOffset);
  const isOnPhoto = hasPhoto && !isBarShown;
  const variant = isOnPhoto ? 'overlay' : 'surface';

  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - collapseOffset, [-FADE_DISTANCE, 0], [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - titleOffset, [0, FADE_DISTANCE], [0, 1], 'clamp'),
  }));

  return (
    <View
      collapsable={false}
      pointerEvents={isBarShown ? 'auto' : 'box-none'}
      style={[styles.header, { height: headerHeight }]}
    >
      {isFocused && isOnPhoto && <StatusBar style="light" />}
      {hasPhoto && (
        <LinearGradient
          colors={[colors.photoOverlay, colors.transparent]}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
      )}
      <Animated.View style={[StyleSheet.absoluteFill, styles.bar, barStyle]} />
      <View
        pointerEvents="box-none"
        style={[styles.row, { marginTop: top, marginLeft: left, marginRight: right }]}
      >
        <IconButton
          variant={variant}
          icon="chevron-back"
          label={commonStrings.back}
          onPress={() => navigation.goBack()}
        />
        {/* Screen readers get the title from the heading in the content. */}
        <Animated.View aria-hidden style={[styles.title, titleStyle]}>
          {isTitleShown && (
            <AppText variant="barTitle" numberOfLines={1}>
              {title}
            </AppText>
          )}
        </Animated.View>
        <IconButton
          variant={variant}
          icon="create-outline"
          label={recipeDetailStrings.edit}
          onPress={onEdit}
        />
        <IconButton
          variant={variant}
          icon="ellipsis-horizontal"
          label={recipeDetailStrings.more}
          onPress={onMore}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  scrim: { pointerEvents: 'none' },
  bar: {
    pointerEvents: 'none',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  title: { flex: 1, marginStart: SPACING.xs, pointerEvents: 'none' },
}));
