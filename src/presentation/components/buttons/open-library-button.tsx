import { commonStrings } from '@presentation/strings/common';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from './button';

/** Closes every stack screen and selects the Library tab. */
export function OpenLibraryButton(
  props: Pick<ComponentProps<typeof Button>, 'variant' | 'isCompact'>,
): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      {...props}
      label={commonStrings.openLibrary}
      onPress={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
    />
  );
}
