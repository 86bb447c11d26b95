import { createUrlKey, getHostName, parseWebUrl } from '../web-url';

describe('parseWebUrl', () => {
  it.each([
    ['http://example.com/rice', 'http://example.com/rice'],
    [' \n https://example.com/rice\u00a0', 'https://example.com/rice'],
    ['Https://Example.com/Rice', 'https://example.com/Rice'],
    ['https://example.com/rösti', 'https://example.com/r%C3%B6sti'],
  ])('accepts %j', (text, expected) => {
    expect(parseWebUrl(text)).toBe(expected);
  });

  it.each([
    '',
    'example.com/rice',
    'https://',
    'https:example.com',
    'https://example.com:port',
    'https://example.com/rice is great',
    'https://example.com/rice\nhttps://example.com/soup',
    'ftp://example.com/rice',
    'file:///rice.html',
    'javascript:void(0)',
  ])('rejects %j', (text) => {
    expect(parseWebUrl(text)).toBeNull();
  });
});

describe('createUrlKey', () => {
  const savedKey = createUrlKey('https://example.com/rice?id=7&page=2');

  it.each([
    'http://example.com/rice?id=7&page=2',
    'https://WWW.example.com/rice/?id=7&page=2#recipe',
    'https://example.com/rice?page=2&id=7',
    'https://example.com/rice?utm_source=mail&id=7&fbclid=abc&page=2&gclid=1',
  ])('treats %s as the same page', (url) => {
    expect(createUrlKey(url)).toBe(savedKey);
  });

  it.each([
    'https://example.com/rice?id=8&page=2',
    'https://example.com/Rice?id=7&page=2',
    'https://example.com:8080/rice?id=7&page=2',
    'https://blog.example.com/rice?id=7&page=2',
    'not a URL',
  ])('treats %s as another page', (url) => {
    expect(createUrlKey(url)).not.toBe(savedKey);
  });
});

describe('getHostName', () => {
  it.each([
    ['https://www.example.com/rice', 'example.com'],
    ['http://blog.example.com:8080', 'blog.example.com'],
    ['not a URL', 'not a URL'],
  ])('shows %s as %s', (url, expected) => {
    expect(getHostName(url)).toBe(expected);
  });
});
