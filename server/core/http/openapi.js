import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { errorReply } from './replies.js';

const json = (schema) => schema && { 'application/json': { schema } };
const bytes = (types) => types && Object.fromEntries([types].flat().map((type) => [type, {}]));

const operationOf = ({
  method,
  path,
  summary,
  need,
  open,
  params,
  query,
  body,
  takes,
  status,
  reply,
  gives,
}) => ({
  method,
  path: path.replace(/:(\w+)/g, '{$1}'),
  summary,
  description: need && `Needs the permission \`${need}\`.`,
  tags: [path.split('/')[1]],
  security: open ? [] : [{ accessToken: [] }],
  request: { params, query, body: (body || takes) && { content: json(body) ?? bytes(takes) } },
  responses: {
    [status]: { description: 'Done.', content: (reply || gives) && { ...json(reply), ...bytes(gives) } },
    default: { description: 'Refused or failed.', content: json({ $ref: '#/components/schemas/Error' }) },
  },
});

export const describeRoutes = (routes) =>
  new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'accessToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    { type: 'schema', schema: errorReply.meta({ id: 'Error' }) },
    ...routes.map((declared) => ({ type: 'route', route: operationOf(declared) })),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Cadran', version: '1' } });
