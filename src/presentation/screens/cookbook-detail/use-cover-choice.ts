import { importCookbookCover, setCookbookCover } from '@application/cookbooks/edit-cookbook-cover';
import { attemptWrite } from '@application/storage/attempt-write';
import type { Result } from '@domain/result';
import { showResultToast } from '@presentation/components/feedback/toast';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { coverStrings } from '@presentation/strings/cookbooks';
import { useState } from 'react';

interface CoverChoice {
  isGalleryDenied: boolean;
  /** Null selects the mosaic. */
  selectCover: (fileUri: string | null) => void;
  pickGalleryCover: () => Promise<void>;
}

export function useCoverChoice(cookbookId: string, onChanged: () => void): CoverChoice {
  const context = useAppContext();
  const [isGalleryDenied, setIsGalleryDenied] = useState(false);

  function reportResult(result: Result): void {
    showResultToast(result, coverStrings.changed);
    if (result.status === 'ok') onChanged();
  }

  async function pickGalleryCover(): Promise<void> {
    // The picker copies the image into the cache directory, which can fail.
    const result = await attemptWrite(context, () =>
      context.galleryPicker.pickImages({ allowsMultiple: false }),
    );
    if (result.status === 'failed') return reportResult(result);
    const pick = result.value;
    setIsGalleryDenied(pick.status === 'denied');
    const sourceUri = pick.status === 'picked' ? pick.uris[0] : undefined;
    if (sourceUri !== undefined) reportResult(await importCookbookCover(context, cookbookId, sourceUri));
  }

  return {
    isGalleryDenied,
    selectCover: (fileUri) => void setCookbookCover(context, cookbookId, fileUri).then(reportResult),
    pickGalleryCover,
  };
}
