import type { RawResponse } from '@rotaloom/dev/scriptClient';

/** Returns the body of a successful response, and null if the server rejected the request. */
export async function readBody<Body = { id: string }>(
  request: Promise<RawResponse>,
): Promise<Body | null> {
  const { status, body } = await request;
  if (status >= 500) throw new Error(`Request failed with status ${status}`);
  return status < 400 ? (body as Body) : null;
}

export async function isApplied(request: Promise<RawResponse> | undefined) {
  return request !== undefined && (await readBody(request)) !== null;
}

/** For a bulk request, which succeeds even when its `countField` is 0. */
export async function isAppliedToAny(
  request: Promise<RawResponse> | undefined,
  countField: string,
) {
  const body = request && (await readBody<Record<string, number>>(request));
  return Boolean(body?.[countField]);
}
