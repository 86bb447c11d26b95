import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

const PAGE_DIRECTORY = join(__dirname, 'fixture-pages');
const IMAGE_PATH = join(__dirname, 'sample-data', 'pictures', 'lemon-rice.jpg');
const HTML_HEADERS = { 'Content-Type': 'text/html' };
const OVERSIZED_BYTE_COUNT = 6 * 1024 * 1024;
const TRICKLE_INTERVAL_MS = 20;

interface FixtureServerOptions {
  /** 0 selects a free port. */
  port?: number;
  host?: string;
}

export interface FixtureServer {
  origin: string;
  close: () => Promise<void>;
}

/** The routes other than /status/<code> and /<name>, which serves fixture-pages/<name>.html. */
const ROUTES: Record<string, (response: ServerResponse) => unknown> = {
  '/images/lemon-rice.jpg': (response) => sendFile(response, IMAGE_PATH, 'image/jpeg'),
  // This page's encoding is in the header only; /windows-1252 has it in a meta element only.
  '/shift-jis': (response) => sendFile(response, getPagePath('shift-jis'), 'text/html; charset=Shift_JIS'),
  '/redirect': (response) => response.writeHead(302, { Location: '/lemon-rice' }).end(),
  '/not-html': (response) => response.writeHead(200, { 'Content-Type': 'application/pdf' }).end('%PDF-1.7'),
  '/connection-reset': (response) => response.destroy(),
  '/trickle': sendTricklingBody,
  '/oversized': (response) =>
    response
      .writeHead(200, { ...HTML_HEADERS, 'Content-Length': OVERSIZED_BYTE_COUNT })
      .end(Buffer.alloc(OVERSIZED_BYTE_COUNT, ' ')),
  // Without Content-Length and without an end, so a client has to count the bytes as they arrive.
  '/oversized-chunked': (response) =>
    response.writeHead(200, HTML_HEADERS).write(Buffer.alloc(OVERSIZED_BYTE_COUNT, ' ')),
};

/** Serves recipe pages and each kind of failing response, for tests and for trying web import. */
export async function startFixtureServer({
  port = 0,
  host = '127.0.0.1',
}: FixtureServerOptions = {}): Promise<FixtureServer> {
  const server = createServer((request, response) => {
    // The browser preview fetches from another origin.
    response.setHeader('Access-Control-Allow-Origin', '*');
    const [path = ''] = (request.url ?? '').split('?');
    routeRequest(path.replace(/\/$/, ''), response);
  });
  await once(server.listen(port, host), 'listening');
  return {
    origin: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function routeRequest(path: string, response: ServerResponse): void {
  const route = ROUTES[path];
  const statusCode = /^\/status\/([2-5]\d\d)$/.exec(path)?.[1];
  const pageName = /^\/([\w-]+)$/.exec(path)?.[1];
  if (route) route(response);
  else if (pageName) void sendFile(response, getPagePath(pageName), 'text/html');
  else sendStatus(response, Number(statusCode ?? 404));
}

function getPagePath(pageName: string): string {
  return join(PAGE_DIRECTORY, `${pageName}.html`);
}

function sendStatus(response: ServerResponse, statusCode: number): void {
  response.writeHead(statusCode, HTML_HEADERS).end(`<h1>${statusCode}</h1>`);
}

async function sendFile(response: ServerResponse, filePath: string, contentType: string): Promise<void> {
  const body = await readFile(filePath).catch(() => null);
  if (body === null) sendStatus(response, 404);
  else response.writeHead(200, { 'Content-Type': contentType }).end(body);
}

/** Sends one byte at a time forever, so that the connection is never idle. */
function sendTricklingBody(response: ServerResponse): void {
  response.writeHead(200, HTML_HEADERS);
  const timer = setInterval(() => response.write(' '), TRICKLE_INTERVAL_MS);
  response.on('close', () => clearInterval(timer));
}
