import { authEndpoints } from '@rotaloom/core/contract/auth';
import type { Feature } from '../../platform/feature';
import { defineRoute, defineStagedRoute } from '../../platform/http/route';
import { consumeSignInCode, sendSignInCode } from './codes';
import { createSession, listSessions, revokeSession } from './sessions';

export const authFeature: Feature = {
  routes: [
    defineStagedRoute(
      authEndpoints.requestCode,
      async (readContext, { body }) => {
        await sendSignInCode(readContext, body.email);
        return { status: 204 };
      },
    ),
    defineStagedRoute(
      authEndpoints.verifyCode,
      async (readContext, { body }, runAction) => {
        await consumeSignInCode(readContext, body.email, body.code);
        return runAction((context) =>
          createSession(context, body.email, body.deviceName),
        );
      },
    ),
    defineRoute(authEndpoints.signOut, (context) =>
      revokeSession(context, context.sessionId),
    ),
    defineRoute(authEndpoints.listSessions, (context, { query }) =>
      listSessions(context, query.cursor),
    ),
    defineRoute(authEndpoints.revokeSession, (context, { params }) =>
      revokeSession(context, params.id),
    ),
  ],
};
