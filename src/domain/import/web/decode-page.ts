import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';

import type { HttpResponse } from '../http-client';

const CHARSET_PARAMETER = /charset\s*=\s*["']?([\w:.-]+)/i;

/** Decodes `body` by its byte order mark, its Content-Type or its meta charset, or else as UTF-8. */
export function decodePage({ body, contentType }: HttpResponse): string {
  const encoding = sniffHtmlEncoding(body, {
    transportLayerEncodingLabel: CHARSET_PARAMETER.exec(contentType)?.[1],
    defaultEncoding: 'UTF-8',
    // Browsers also honor a meta charset that comes after the standard's 1,024 bytes.
    maxPrescanBytes: 32_768,
  });
  return legacyHookDecode(body, encoding);
}
