// The package ships no types.
declare module 'html-encoding-sniffer' {
  interface SniffOptions {
    transportLayerEncodingLabel?: string;
    defaultEncoding?: string;
    maxPrescanBytes?: number;
  }

  export default function sniffHtmlEncoding(bytes: Uint8Array, options?: SniffOptions): string;
}
