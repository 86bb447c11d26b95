import type { IncomingShare } from '@domain/device/sharing';
import { findPageUrl } from '@domain/import/find-page-url';
import type { RootStackParamList } from '@presentation/navigation/routes';
import { StackActions } from '@react-navigation/native';
import type { RootNavigation } from './draft-screens';

export function openShare(navigation: RootNavigation, share: IncomingShare): void {
  // `navigate` would reuse an open screen of the same name, which may hold the user's input.
  function pushScreen<Name extends keyof RootStackParamList>(
    name: Name,
    params: RootStackParamList[Name],
  ): void {
    navigation.dispatch(StackActions.push(name, params));
  }

  if (share.kind === 'images') return pushScreen('PhotoImport', { imageUris: share.uris });
  const url = findPageUrl(share.text);
  return url === null ? pushScreen('PasteImport', { text: share.text }) : pushScreen('WebImport', { url });
}
