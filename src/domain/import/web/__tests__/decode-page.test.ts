import { decodePage } from '../decode-page';

const LATE_META = `<link href="${'a'.repeat(2000)}"><meta charset="iso-8859-1">`;

describe('decodePage', () => {
  it.each([
    ['no declaration', 'text/html', Buffer.from('Rösti')],
    ['an unknown charset', 'text/html; charset=none', Buffer.from('Rösti')],
    ['a quoted charset in the header', 'text/html;Charset="ISO-8859-1"', Buffer.from('Rösti', 'latin1')],
    ['a meta charset late in the head', 'text/html', Buffer.from(`${LATE_META}Rösti`, 'latin1')],
    [
      'a byte order mark that contradicts the header',
      'text/html; charset=utf-8',
      Buffer.from('\ufeffRösti', 'utf16le'),
    ],
  ])('decodes a page with %s', (_declaration, contentType, bytes) => {
    const body = Uint8Array.from(bytes);
    expect(decodePage({ url: 'https://example.com', contentType, body })).toMatch(/Rösti$/);
  });
});
