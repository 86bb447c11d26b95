import axios, { type AxiosResponse } from 'axios';

import type { HttpClient, HttpResponse } from '@domain/import/http-client';
import type { DownloadFailure } from '@domain/import/import-failure';
import { parseWebUrl } from '@domain/import/web-url';
import { CANCELLED, failWith, succeedWith, type Result } from '@domain/result';

const REQUEST_TIMEOUT_MS = 15_000;
const RESPONSE_MAX_BYTES = 5 * 1024 * 1024;

interface AxiosHttpClientOptions {
  /** Called after a network error, to tell an offline device from an unreachable host. */
  isOnline: () => Promise<boolean>;
  /** The limit on the whole request, redirects and body included. */
  timeoutMs?: number;
  maxBytes?: number;
}

export function createAxiosHttpClient({
  isOnline,
  timeoutMs = REQUEST_TIMEOUT_MS,
  maxBytes = RESPONSE_MAX_BYTES,
}: AxiosHttpClientOptions): HttpClient {
  return {
    async download(urlText, signal) {
      const url = parseWebUrl(urlText);
      if (url === null) return failWith({ kind: 'invalidUrl' });
      if (signal.aborted) return CANCELLED;

      // Both limits abort the request from here: axios's XHR adapter ignores maxContentLength, and
      // on iOS its timeout option measures idle time only.
      const controller = new AbortController();
      let limitFailure: DownloadFailure | undefined;
      const abortRequest = (): void => controller.abort();
      const abortWithFailure = (failure: DownloadFailure): void => {
        limitFailure ??= failure;
        abortRequest();
      };
      const timer = setTimeout(() => abortWithFailure({ kind: 'requestTimeout' }), timeoutMs);
      signal.addEventListener('abort', abortRequest);

      try {
        const response = await axios.get<ArrayBuffer>(url, {
          // axios's default Accept header prefers JSON, which some sites then send instead of the page.
          headers: { Accept: 'text/html,application/xhtml+xml,*/*;q=0.8' },
          responseType: 'arraybuffer',
          withCredentials: false,
          maxContentLength: maxBytes,
          validateStatus: null,
          signal: controller.signal,
          onDownloadProgress: ({ loaded, total = 0 }) => {
            if (Math.max(loaded, total) > maxBytes) abortWithFailure({ kind: 'responseTooLarge' });
          },
        });
        return readResponse(response, url, maxBytes);
      } catch {
        if (signal.aborted) return CANCELLED;
        return failWith(limitFailure ?? { kind: (await isOnline()) ? 'hostUnreachable' : 'offline' });
      } finally {
        clearTimeout(timer);
        signal.removeEventListener('abort', abortRequest);
      }
    },
  };
}

function readResponse(
  response: AxiosResponse<ArrayBuffer>,
  requestUrl: string,
  maxBytes: number,
): Result<HttpResponse, DownloadFailure> {
  if (response.status >= 300) return failWith(getStatusFailure(response.status));
  const body = new Uint8Array(response.data);
  // Progress events are throttled, so a fast download can finish before one reports the excess.
  if (body.byteLength > maxBytes) return failWith({ kind: 'responseTooLarge' });
  const { responseURL } = response.request as XMLHttpRequest;
  const contentType = response.headers['content-type'];
  return succeedWith({
    url: responseURL || requestUrl,
    contentType: typeof contentType === 'string' ? contentType : '',
    body,
  });
}

function getStatusFailure(status: number): DownloadFailure {
  if (status === 404 || status === 410) return { kind: 'pageNotFound' };
  return { kind: status >= 400 && status < 500 ? 'requestRefused' : 'serverError' };
}
