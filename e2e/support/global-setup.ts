import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { startFixtureServer } from '../../dev/fixture-server';

const HOST = '127.0.0.1';
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.wasm': 'application/wasm' };

async function exportPreview(outputDirectory: string) {
  const exportArguments = ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: path.resolve(__dirname, '../../dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

async function serveDirectory(directory: string) {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url, `http://${HOST}`);
    const filePath = path.join(directory, pathname === '/' ? 'index.html' : pathname);
    const body = await readFile(filePath).catch(() => null);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(body === null ? 404 : 200, { 'Content-Type': contentType }).end(body);
  });
  await once(server.listen(0, HOST), 'listening');
  return server;
}

/** Builds the browser preview and serves it and the fixture pages on free ports. Returns the teardown. */
export default async function setUpServers() {
  const previewDirectory = await mkdtemp(path.join(tmpdir(), 'keepspoon-preview-'));
  await exportPreview(previewDirectory);
  const previewServer = await serveDirectory(previewDirectory);
  const fixtureServer = await startFixtureServer({ port: 0, host: HOST });
  process.env.PREVIEW_ORIGIN = `http://${HOST}:${previewServer.address().port}`;
  process.env.FIXTURE_ORIGIN = fixtureServer.origin;

  return async () => {
    previewServer.close();
    await fixtureServer.close();
    await rm(previewDirectory, { recursive: true });
  };
}
