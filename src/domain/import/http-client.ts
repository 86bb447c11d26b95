import type { CancellableResult } from '../result';
import type { DownloadFailure } from './import-failure';

export interface HttpResponse {
  /** The URL after redirects. */
  url: string;
  /** The Content-Type header, or an empty string. */
  contentType: string;
  body: Uint8Array;
}

/** The app's only network access. */
export interface HttpClient {
  /** Sends one GET request without cookies, within the web import's time and size limits. */
  download(url: string, signal: AbortSignal): Promise<CancellableResult<HttpResponse, DownloadFailure>>;
}
