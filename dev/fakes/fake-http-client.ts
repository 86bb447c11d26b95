import type { HttpClient, HttpResponse } from '@domain/import/http-client';
import type { DownloadFailure } from '@domain/import/import-failure';
import { CANCELLED, failWith, succeedWith } from '@domain/result';

/** `pending` never answers, so the request ends only when it is cancelled. */
type FakeAnswer = Omit<HttpResponse, 'url'> | DownloadFailure | 'pending';

export interface FakeHttpClient extends HttpClient {
  /** A URL without an answer fails as offline. */
  answersByUrl: Map<string, FakeAnswer>;
  requestedUrls: string[];
}

export function createFakeHttpClient(): FakeHttpClient {
  const answersByUrl = new Map<string, FakeAnswer>();
  const requestedUrls: string[] = [];
  return {
    answersByUrl,
    requestedUrls,
    async download(url, signal) {
      requestedUrls.push(url);
      const answer = answersByUrl.get(url) ?? { kind: 'offline' };
      if (answer === 'pending') {
        return new Promise((resolve) => signal.addEventListener('abort', () => resolve(CANCELLED)));
      }
      return 'kind' in answer ? failWith(answer) : succeedWith({ url, ...answer });
    },
  };
}
