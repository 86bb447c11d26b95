import { failWith, succeedWith } from '@domain/result';
import { readClipboardText, readClipboardUrl } from '../read-clipboard';

const createContext = (text: string) => ({ clipboard: { readText: async () => text } });

describe('readClipboardText', () => {
  it.each(['', ' \n'])('reports %j as an empty clipboard', async (text) => {
    expect(await readClipboardText(createContext(text))).toEqual(failWith({ kind: 'clipboardEmpty' }));
  });

  it('returns an error of the clipboard as a failure', async () => {
    const cause = new Error('The clipboard service is unavailable');
    const clipboard = { readText: () => Promise.reject(cause) };
    expect(await readClipboardText({ clipboard })).toEqual(failWith({ kind: 'unexpected', cause }));
  });
});

describe('readClipboardUrl', () => {
  it.each([
    ['Lemon Rice https://example.com/rice', succeedWith('https://example.com/rice')],
    ['2 cups rice', failWith({ kind: 'clipboardHasNoUrl' })],
    ['', failWith({ kind: 'clipboardEmpty' })],
  ])('reads %j as %j', async (text, expected) => {
    expect(await readClipboardUrl(createContext(text))).toEqual(expected);
  });
});
