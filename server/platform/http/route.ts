import type { Readable } from 'node:stream';
import type {
  Endpoint,
  EndpointResponse,
  ParsedInput,
} from '@rotaloom/core/contract/endpoint';
import type {
  MemberContext,
  PublicContext,
  UserContext,
} from '../actions/context';
import type { HttpResponse } from './response';

/** A temporary copy of the request's file, deleted when the response ends. */
export interface UploadedFile {
  path: string;
  name: string;
  sizeBytes: number;
}

export interface Download {
  fileName: string;
  contentType: string;
  body: Readable | Buffer | string;
}

export type RouteContext<E extends Endpoint> = {
  public: PublicContext;
  user: UserContext;
  member: MemberContext;
  manager: MemberContext;
  admin: MemberContext;
}[E['access']];

export type RouteInput<E extends Endpoint> = ParsedInput<E> &
  (E extends { upload: object } ? { file: UploadedFile } : unknown);

export type RouteResult<E extends Endpoint> = E extends { download: true }
  ? Download
  : EndpointResponse<E>;

/** Runs `action` in a transaction, unless the method is GET, and serialises its result. */
export type ActionRunner<E extends Endpoint> = (
  action: (context: RouteContext<E>) => Promise<RouteResult<E>>,
) => Promise<HttpResponse>;

export interface Route<E extends Endpoint = Endpoint> {
  endpoint: E;
  handle(
    readContext: RouteContext<E>,
    input: RouteInput<E>,
    runAction: ActionRunner<E>,
  ): Promise<HttpResponse>;
}

/**
 * For a handler with work outside the transaction, such as storing or parsing a file.
 * It calls `runAction` once and returns that response.
 */
export function defineStagedRoute<E extends Endpoint>(
  endpoint: E,
  handle: Route<E>['handle'],
): Route {
  // Erases E so that routes fit in one list. dispatchRequest validates each input against its endpoint.
  return { endpoint, handle } as unknown as Route;
}

export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handler: (
    context: RouteContext<E>,
    input: RouteInput<E>,
  ) => Promise<RouteResult<E>>,
): Route {
  return defineStagedRoute(endpoint, (_readContext, input, runAction) =>
    runAction((context) => handler(context, input)),
  );
}
