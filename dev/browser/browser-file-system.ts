import type { FileSystem } from '@domain/device/file-system';
import { createMemoryFileSystem } from '../fakes/memory-file-system';

async function fetchBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller !== null) return;
  const controllerChange = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  await serviceWorker.register('/file-service-worker.js');
  (await serviceWorker.ready).active?.postMessage('claim');
  await controllerChange;
}

/** A memory file system whose files outlive a reload in the Cache API. */
export async function openBrowserFileSystem(): Promise<FileSystem> {
  await startServiceWorker();
  const cache = await caches.open('device-files');
  const requests = await cache.keys();
  const entries = await Promise.all(requests.map(async ({ url }) => [url, await fetchBytes(url)] as const));

  return createMemoryFileSystem({
    rootUri: `${location.origin}/device-files/`,
    files: new Map(entries),
    persistFile: (uri, bytes) =>
      bytes === null ? cache.delete(uri) : cache.put(uri, new Response(bytes.slice())),
    readExternalFile: fetchBytes,
  });
}
