export type DownloadFailure =
  | { kind: 'invalidUrl' }
  | { kind: 'offline' }
  | { kind: 'hostUnreachable' }
  | { kind: 'requestRefused' }
  | { kind: 'pageNotFound' }
  | { kind: 'serverError' }
  | { kind: 'requestTimeout' }
  | { kind: 'responseTooLarge' };

export type ImportFailure =
  | DownloadFailure
  | { kind: 'notWebPage' }
  | { kind: 'noRecipeData' }
  | { kind: 'pastedTextTooLong' }
  | { kind: 'pastedTextEmpty' }
  | { kind: 'clipboardEmpty' }
  | { kind: 'clipboardHasNoUrl' };
