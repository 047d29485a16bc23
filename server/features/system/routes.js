import * as z from 'zod';
import { sequelize } from '../../core/database/connection.js';
import { route } from '../../core/http/routes.js';

let document;

export const systemRoutes = (allRoutes) => [
  route('GET /health', {
    summary: 'Whether the server can reach its database',
    open: true,
    reply: z.strictObject({ status: z.literal('ok') }),
    async handle() {
      await sequelize.authenticate();
      return { status: 'ok' };
    },
  }),
  route('GET /openapi.json', {
    summary: 'This document',
    open: true,
    reply: z.looseObject({ openapi: z.string() }),
    async handle() {
      // Few servers are ever asked, so the generator stays out of the others' memory.
      const { describeRoutes } = await import('../../core/http/openapi.js');
      return (document ??= Buffer.from(JSON.stringify(describeRoutes(allRoutes()))));
    },
  }),
];
