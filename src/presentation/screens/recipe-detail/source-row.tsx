import { getHostName, parseWebUrl } from '@domain/import/web-url';
import { showToast } from '@presentation/components/feedback/toast';
import { ListRow } from '@presentation/components/lists/list-row';
import { RowContent } from '@presentation/components/lists/row-content';
import { Icon } from '@presentation/components/media/icon';
import { recipeDetailStrings } from '@presentation/strings/recipe-detail';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

function openWebPage(url: string): void {
  Linking.openURL(url).catch(() => showToast(recipeDetailStrings.sourceFailed, 'danger'));
}

/** Only an http or https `sourceUrl` is a link: another scheme could start any app. */
export function SourceRow({ sourceUrl }: { sourceUrl: string }): ReactNode {
  const webUrl = parseWebUrl(sourceUrl);
  if (webUrl === null) {
    return <RowContent icon="link-outline" title={recipeDetailStrings.source} value={sourceUrl} />;
  }
  return (
    <ListRow
      icon="link-outline"
      title={recipeDetailStrings.source}
      value={getHostName(webUrl)}
      trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
      onPress={() => openWebPage(webUrl)}
    />
  );
}
