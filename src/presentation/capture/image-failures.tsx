import { removeUnreadableImages, retryQueuedImages } from '@application/drafts/draft-photos';
import { countImages, type QueuedImage } from '@application/drafts/draft-store';
import { Banner } from '@presentation/components/feedback/banner';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { commonStrings } from '@presentation/strings/common';
import { describeFailure } from '@presentation/strings/failures';
import { photoStrings } from '@presentation/strings/photos';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

interface ImageFailuresProps {
  queuedImages: readonly QueuedImage[];
  style?: StyleProp<ViewStyle>;
}

/** Says why some of the draft's images were not added. Renders nothing if none has failed. */
export function ImageFailures({ queuedImages, style }: ImageFailuresProps): ReactNode {
  const context = useAppContext();
  const isStorageFull = countImages(queuedImages, 'storageFull') > 0;
  const unreadableCount = countImages(queuedImages, 'unreadable');

  if (!isStorageFull && unreadableCount === 0) return null;
  return (
    <View style={style}>
      {isStorageFull ? (
        <Banner
          tone="error"
          message={describeFailure({ kind: 'storageFull' })}
          action={{ label: commonStrings.tryAgain, onPress: () => void retryQueuedImages(context) }}
        />
      ) : (
        <Banner
          icon="image-outline"
          message={photoStrings.formatUnreadable(unreadableCount)}
          action={{ label: photoStrings.dismiss, onPress: () => removeUnreadableImages(context) }}
        />
      )}
    </View>
  );
}
