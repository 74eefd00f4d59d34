import {
  requiresMembership,
  type MemberAccess,
} from '@rotaloom/core/contract/endpoint';
import { hasAccess } from '@rotaloom/core/rules/permissions';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../actions/context';
import {
  createOrganisationReadContext,
  runInOrganisation,
} from '../actions/organisationAction';
import { createReadContext, runTransaction } from '../actions/transaction';
import { authenticateMember, authenticateUser } from '../authentication';
import { ForbiddenError } from '../errors';
import type { Services } from '../services';
import { readIdempotentRequest, runIdempotently } from './idempotency';
import { parseRequestInput } from './input';
import { createResponse, type HttpResponse } from './response';
import type { Route } from './route';

export function readBearerToken(request: FastifyRequest): string {
  return (
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  );
}

async function dispatchAccountRequest(
  services: Services,
  route: Route,
  request: FastifyRequest,
): Promise<HttpResponse> {
  const { endpoint } = route;
  const caller =
    endpoint.access === 'public'
      ? { clientAddress: request.ip }
      : await authenticateUser(
          services.db,
          services.clock.getNow(),
          readBearerToken(request),
        );
  const input = await parseRequestInput(endpoint, request);
  const readContext = { ...createReadContext(services), ...caller };

  return route.handle(readContext, input, async (action) => {
    if (endpoint.method === 'GET')
      return createResponse(endpoint, await action(readContext));
    return runTransaction(services, async (context) =>
      createResponse(endpoint, await action({ ...context, ...caller })),
    );
  });
}

async function dispatchMemberRequest(
  services: Services,
  route: Route,
  request: FastifyRequest,
  access: MemberAccess,
): Promise<HttpResponse> {
  const { endpoint } = route;
  const { db, clock } = services;
  const identity = await authenticateMember(
    db,
    clock.getNow(),
    readBearerToken(request),
    request.headers['organisation-id'],
  );
  const { role } = identity.actor;
  if (!hasAccess(role, access)) throw new ForbiddenError();
  const input = await parseRequestInput(endpoint, request);
  const idempotentRequest = await readIdempotentRequest(
    request,
    endpoint,
    identity,
    input,
  );
  const readContext = createOrganisationReadContext(services, identity);

  return route.handle(readContext, input, async (action) => {
    if (endpoint.method === 'GET')
      return createResponse(endpoint, await action(readContext), role);

    const runWrite = (context: Context): Promise<HttpResponse> =>
      runInOrganisation(
        context,
        identity,
        endpoint.topics,
        async (memberContext) =>
          createResponse(endpoint, await action(memberContext), role),
      );
    return runTransaction(services, (context) =>
      idempotentRequest
        ? runIdempotently(context, idempotentRequest, runWrite)
        : runWrite(context),
    );
  });
}

/** The path of every request: session, role, input, then the action in its transaction. */
export function dispatchRequest(
  services: Services,
  route: Route,
  request: FastifyRequest,
): Promise<HttpResponse> {
  const { access } = route.endpoint;
  return requiresMembership(access)
    ? dispatchMemberRequest(services, route, request, access)
    : dispatchAccountRequest(services, route, request);
}
