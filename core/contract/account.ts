import { defineEndpoint } from './endpoint';

export const accountEndpoints = {
  delete: defineEndpoint({
    method: 'DELETE',
    path: '/me',
    summary: "Leave every organisation and erase one's sign-in",
    access: 'user',
    topics: [],
  }),
};
