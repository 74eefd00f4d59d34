import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { allowBlank, emailSchema, idParamsSchema, nameSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';

export const SIGN_IN_CODE_LENGTH = 8;

const codeSchema = z
  .string('Enter the code')
  .max(64, 'Code not valid or expired')
  .overwrite((code) => code.replace(/\s/g, ''))
  .min(1, 'Enter the code');

const sessionSchema = z.object({
  id: z.string(),
  deviceName: z.string().nullable(),
  createdAt: z.string(),
  lastUsedAt: z.string(),
  current: z.boolean(),
});

export type Session = z.output<typeof sessionSchema>;

export const authEndpoints = {
  requestCode: defineEndpoint({
    method: 'POST',
    path: '/auth/request',
    summary: 'Mail a one-time sign-in code',
    access: 'public',
    topics: [],
    body: z.object({ email: emailSchema }),
  }),
  verifyCode: defineEndpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    topics: [],
    body: z.object({
      email: emailSchema,
      code: codeSchema,
      deviceName: allowBlank(nameSchema),
    }),
    response: z.object({ token: z.string(), userId: z.string() }),
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'user',
    topics: [],
  }),
  listSessions: defineEndpoint({
    method: 'GET',
    path: '/me/sessions',
    summary: 'List the signed-in devices',
    access: 'user',
    topics: ['account'],
    query: pageQuerySchema,
    response: createPageSchema(sessionSchema),
  }),
  revokeSession: defineEndpoint({
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: 'Sign a device out',
    access: 'user',
    topics: ['account'],
    params: idParamsSchema,
  }),
};
