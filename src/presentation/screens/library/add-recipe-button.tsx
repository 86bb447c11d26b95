import { AddRecipeOptions } from '@presentation/capture/add-recipe-options';
import { Button } from '@presentation/components/buttons/button';
import { Sheet } from '@presentation/components/sheets/sheet';
import { libraryStrings } from '@presentation/strings/library';
import { RADII, SHADOWS, SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export function AddRecipeButton(): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = (): void => setIsMenuOpen(false);
  return (
    <>
      <Button
        icon="add"
        label={libraryStrings.add}
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      />
      {isMenuOpen && (
        <Sheet title={libraryStrings.addMenuTitle} onClose={closeMenu}>
          <AddRecipeOptions onChosen={closeMenu} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: SPACING.gutter,
    bottom: SPACING.lg,
    minHeight: 54,
    paddingHorizontal: 22,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
