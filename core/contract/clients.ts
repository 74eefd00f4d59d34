import { z } from 'zod';
import { PAY_UNITS } from '../rules/jobTree';
import { defineEndpoint } from './endpoint';
import {
  allowBlank,
  createTextSchema,
  idParamsSchema,
  idSchema,
  moneySchema,
  nameSchema,
  searchSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';

const newClientSchema = z.object({
  name: nameSchema,
  /** The client's reference in the accounts package. */
  accountCode: allowBlank(createTextSchema(40)),
});

const chargeRateChangeSchema = z.object({
  jobId: idSchema,
  /** Without a rate the job inherits its parent's. */
  rate: allowBlank(moneySchema),
  unit: z.enum(PAY_UNITS, 'Choose per hour or per shift').default('hour'),
});

const clientQuerySchema = pageQuerySchema.extend({ q: searchSchema });

const clientSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  accountCode: z.string().nullable(),
  locations: z.array(z.object({ id: z.string(), name: z.string() })),
  chargeRates: z.array(
    z.object({ jobId: z.string(), rate: z.string(), unit: z.enum(PAY_UNITS) }),
  ),
});

export type NewClient = z.output<typeof newClientSchema>;
export type ChargeRateChange = z.output<typeof chargeRateChangeSchema>;
export type ClientQuery = z.output<typeof clientQuerySchema>;
export type Client = z.output<typeof clientSchema>;

export const clientEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/clients',
    summary:
      "List clients: all for an Admin, otherwise those of one's locations",
    access: 'manager',
    topics: ['rates', 'locations'],
    query: clientQuerySchema,
    response: createPageSchema(clientSchema),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/clients/:id',
    summary: 'Read a client with its locations and charge rates',
    access: 'manager',
    topics: ['rates', 'locations'],
    params: idParamsSchema,
    response: clientSchema,
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/clients',
    summary: 'Add a client',
    access: 'admin',
    topics: ['rates'],
    body: newClientSchema,
    response: clientSchema,
    status: 201,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/clients/:id',
    summary: 'Change a client',
    access: 'admin',
    topics: ['rates', 'locations'],
    params: idParamsSchema,
    body: newClientSchema.partial(),
    response: clientSchema,
  }),
  delete: defineEndpoint({
    method: 'DELETE',
    path: '/clients/:id',
    summary: 'Delete a client that nothing refers to',
    access: 'admin',
    topics: ['rates'],
    params: idParamsSchema,
  }),
  setChargeRate: defineEndpoint({
    method: 'PATCH',
    path: '/clients/:id/charge-rates',
    summary: "Set or clear a client's charge rate for one job",
    access: 'admin',
    topics: ['rates'],
    params: idParamsSchema,
    body: chargeRateChangeSchema,
    response: clientSchema,
  }),
};
