import { findPageUrl } from '@domain/import/find-page-url';
import { failWith, succeedWith, type Result } from '@domain/result';
import type { AppContext } from '../app-context';

type ClipboardContext = Pick<AppContext, 'clipboard'>;

export async function readClipboardText({ clipboard }: ClipboardContext): Promise<Result<string>> {
  try {
    const text = await clipboard.readText();
    return text.trim() === '' ? failWith({ kind: 'clipboardEmpty' }) : succeedWith(text);
  } catch (error) {
    return failWith({ kind: 'unexpected', cause: error });
  }
}

export async function readClipboardUrl(context: ClipboardContext): Promise<Result<string>> {
  const result = await readClipboardText(context);
  if (result.status === 'failed') return result;
  const url = findPageUrl(result.value);
  return url === null ? failWith({ kind: 'clipboardHasNoUrl' }) : succeedWith(url);
}
