import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** Compression blocks the JavaScript thread, so it starts at about a rota of 1,000 shifts. */
const MAX_UNCOMPRESSED_BYTES = 1_000_000;

/** A response as the offline cache stores it. */
export type EncodedData = { sizeBytes: number } & (
  { plain: unknown } | { deflatedBase64: string }
);

// The whole cache is serialised after any query changes, but unchanged data keeps its identity.
const encodingsByData = new WeakMap<object, EncodedData>();

function computeEncoding(data: unknown): EncodedData {
  const bytes = strToU8(JSON.stringify(data));
  if (bytes.length <= MAX_UNCOMPRESSED_BYTES)
    return { plain: data, sizeBytes: bytes.length };
  const deflatedBase64 = btoa(
    strFromU8(deflateSync(bytes, { level: 1 }), true),
  );
  return { deflatedBase64, sizeBytes: deflatedBase64.length };
}

export function encodeData(data: unknown): EncodedData {
  if (typeof data !== 'object' || data === null) return computeEncoding(data);
  const encoded = encodingsByData.get(data) ?? computeEncoding(data);
  encodingsByData.set(data, encoded);
  return encoded;
}

export function decodeData(encoded: EncodedData): unknown {
  if ('plain' in encoded) return encoded.plain;
  const bytes = inflateSync(strToU8(atob(encoded.deflatedBase64), true));
  return JSON.parse(strFromU8(bytes));
}
