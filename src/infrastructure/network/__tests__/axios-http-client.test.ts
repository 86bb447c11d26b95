import '@tests/support/install-xml-http-request';

import { startFixtureServer, type FixtureServer } from '@dev/fixture-server';
import { CANCELLED, failWith } from '@domain/result';

import { createAxiosHttpClient } from '../axios-http-client';

type ClientOptions = Partial<Parameters<typeof createAxiosHttpClient>[0]>;

let server: FixtureServer;

function downloadUrl(url: string, options: ClientOptions = {}, signal = new AbortController().signal) {
  return createAxiosHttpClient({ isOnline: async () => true, ...options }).download(url, signal);
}

function downloadPath(path: string, options?: ClientOptions, signal?: AbortSignal) {
  return downloadUrl(server.origin + path, options, signal);
}

beforeAll(async () => {
  server = await startFixtureServer();
});
afterAll(() => server.close());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('the axios HTTP client on the XHR adapter', () => {
  it('returns the bytes and the content type', async () => {
    expect(await downloadPath('/not-html')).toMatchObject({
      value: { contentType: 'application/pdf', body: Uint8Array.from(Buffer.from('%PDF-1.7')) },
    });
  });

  it('returns the URL after a redirect', async () => {
    expect(await downloadPath('/redirect')).toMatchObject({ value: { url: `${server.origin}/lemon-rice` } });
  });

  it('turns off cookies, which React Native sends by default', async () => {
    const setWithCredentials = jest.spyOn(XMLHttpRequest.prototype, 'withCredentials', 'set');
    await downloadPath('/lemon-rice');
    expect(setWithCredentials.mock.calls).toEqual([[false]]);
  });

  it.each(['file:///lemon-rice.jpg', 'data:text/html,rice', 'rice'])(
    'sends no request for %s',
    async (url) => {
      const openRequest = jest.spyOn(XMLHttpRequest.prototype, 'open').mockImplementation(() => {});
      expect(await downloadUrl(url)).toEqual(failWith({ kind: 'invalidUrl' }));
      expect(openRequest).not.toHaveBeenCalled();
    },
  );

  it.each([
    [401, 'requestRefused'],
    [402, 'requestRefused'],
    [403, 'requestRefused'],
    [429, 'requestRefused'],
    [404, 'pageNotFound'],
    [410, 'pageNotFound'],
    [500, 'serverError'],
    [503, 'serverError'],
  ] as const)('reports status %d as %s', async (status, kind) => {
    expect(await downloadPath(`/status/${status}`)).toEqual(failWith({ kind }));
  });

  it.each([
    ['hostUnreachable', true],
    ['offline', false],
  ] as const)('reports a network error as %s when isOnline gives %p', async (kind, isOnline) => {
    expect(await downloadPath('/connection-reset', { isOnline: async () => isOnline })).toEqual(
      failWith({ kind }),
    );
  });

  it('times out on a body that trickles', async () => {
    expect(await downloadPath('/trickle', { timeoutMs: 200 })).toEqual(failWith({ kind: 'requestTimeout' }));
  });

  it('aborts the request after 15 seconds by default', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick'] });
    const abortRequest = jest.spyOn(XMLHttpRequest.prototype, 'abort');
    const result = downloadPath('/trickle');
    await jest.advanceTimersByTimeAsync(14_999);
    expect(abortRequest).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(abortRequest).toHaveBeenCalled();
    expect(await result).toEqual(failWith({ kind: 'requestTimeout' }));
  });

  it.each(['/oversized', '/oversized-chunked'])(
    'refuses the body of %s, which is over 5 MB',
    async (path) => {
      expect(await downloadPath(path)).toEqual(failWith({ kind: 'responseTooLarge' }));
    },
  );

  it.each([
    [8, 'ok'],
    [7, 'failed'],
  ])('gives a body of 8 bytes under a limit of %d the status %s', async (maxBytes, status) => {
    expect(await downloadPath('/not-html', { maxBytes })).toMatchObject({ status });
  });

  it('aborts a running request when the caller cancels', async () => {
    const abortRequest = jest.spyOn(XMLHttpRequest.prototype, 'abort');
    expect(await downloadPath('/trickle', {}, AbortSignal.timeout(50))).toEqual(CANCELLED);
    expect(abortRequest).toHaveBeenCalled();
  });

  it('is cancelled by a signal that was aborted before the call', async () => {
    expect(await downloadPath('/lemon-rice', {}, AbortSignal.abort())).toEqual(CANCELLED);
  });
});
