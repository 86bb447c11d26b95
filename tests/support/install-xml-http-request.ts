import { JSDOM, VirtualConsole } from 'jsdom';

// A VirtualConsole without listeners keeps jsdom from logging the network errors that tests cause.
const { window } = new JSDOM('', { url: 'http://localhost', virtualConsole: new VirtualConsole() });

// axios selects its XHR adapter, the one that phones use, if this global exists when axios is
// loaded. Import this module first.
globalThis.XMLHttpRequest = window.XMLHttpRequest;
