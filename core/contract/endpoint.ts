import type { z } from 'zod';
import type { Topic } from './topics';

/**
 * Who may call an endpoint. `public` needs no session and `user` only a session.
 * The others need an active membership with at least that role.
 */
export type Access = 'public' | 'user' | MemberAccess;
export type MemberAccess = 'member' | 'manager' | 'admin';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** With `:name` for each key of `params`. */
  path: string;
  summary: string;
  access: Access;
  /** What a GET reads, or what any other method changes. */
  topics: readonly Topic[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart: one `file` part, and `body` as text fields. */
  upload?: { maxBytes: number };
  /** Without `response` or `download` the endpoint responds with 204. */
  response?: z.ZodType;
  /** Replaces `response` for callers whose role is worker. It must be a subset of it. */
  workerResponse?: z.ZodType;
  /** The response is a file instead of JSON. */
  download?: true;
  /** Defaults to 200. */
  status?: 201 | 202;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export function requiresMembership(access: Access): access is MemberAccess {
  return access !== 'public' && access !== 'user';
}

/** Replaces each `:name` in `pathTemplate` with the URL-encoded value of `params[name]`. */
export function buildPath(pathTemplate: string, params: unknown): string {
  const values = new Map(Object.entries(params ?? {}));
  return pathTemplate.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(values.get(name) ?? '')),
  );
}

type InputPart = 'params' | 'query' | 'body';

/** What a client sends. */
export type EndpointInput<E extends Endpoint> = {
  [Part in keyof E & InputPart]: z.input<E[Part]>;
};

/** What a handler receives after validation. */
export type ParsedInput<E extends Endpoint> = {
  [Part in keyof E & InputPart]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends {
  response: z.ZodType;
}
  ? z.output<E['response']>
  : void;
