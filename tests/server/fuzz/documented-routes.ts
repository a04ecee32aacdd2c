import { mapValues } from 'es-toolkit';

import { createFileForm } from '../access/access-scenario.ts';
import { inferSchema, listFields } from './field-mutations.ts';
import { listRequestFactories } from './valid-requests.ts';

function createDefaultParameters({ ids }, pathTemplate) {
  const idsByCollection = {
    alarms: ids.alarm,
    hazards: ids.hazard,
    lines: ids.line,
    orders: ids.order,
    plans: ids.plan,
    'running-plans': ids.trip,
    trains: ids.train,
    units: ids.unit,
    users: ids.user,
    'work-sites': ids.workSite,
  };
  const id = idsByCollection[pathTemplate.split('/')[2]];
  return { ...ids, id, photoId: ids.photo, trainId: ids.train };
}

function encodeParameter(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text?.toWellFormed();
}

function createRoute(context, { method, pathTemplate, operation }) {
  const { parameters = [], requestBody, 'x-access': access } = operation;
  const name = `${method} ${pathTemplate.replace('/api', '')}`;
  const bodySchema = requestBody?.content['application/json']?.schema;
  const role = Array.isArray(access) ? access[0] : 'dispatcher';
  const defaults = createDefaultParameters(context, pathTemplate);
  const requiredQuery = parameters
    .filter((parameter) => parameter.in === 'query' && parameter.required)
    .map((parameter) => [parameter.name, defaults[parameter.name]]);

  return {
    name,
    isRead: method === 'GET',
    isUpload: Boolean(requestBody?.content['multipart/form-data']),
    isPaged: parameters.some((parameter) => parameter.name === 'cursor'),

    async createRequest() {
      const factory = listRequestFactories(context)[name];
      const { session, path, body, file } = (await factory?.()) ?? {};
      return {
        token: (session ?? context.sessions[role]).token,
        path: { ...defaults, ...path },
        query: Object.fromEntries(requiredQuery),
        body: body ?? (bodySchema && {}),
        file,
      };
    },

    listRequestFields({ body }) {
      const fields = parameters.flatMap((parameter) =>
        listFields(parameter.schema, [parameter.in, parameter.name])
      );
      if (!bodySchema) return fields;
      const schema = bodySchema.properties ? bodySchema : inferSchema(body);
      return [...fields, ...listFields(schema, ['body'])];
    },

    sendRequest({ token, path, query, body, file, contentType }) {
      const url = pathTemplate.replace(/\{(\w+)\}/g, (_, key) =>
        encodeURIComponent(encodeParameter(path[key]))
      );
      const json = JSON.stringify(body);
      return context.server.http.request({
        method,
        url: context.server.url + url,
        params: mapValues(query, encodeParameter),
        data: file ? createFileForm(file) : json && Buffer.from(json),
        headers: {
          Authorization: `Bearer ${token}`,
          'Content-Type': contentType ?? (json && 'application/json'),
        },
      });
    },
  };
}

/** Every route of the OpenAPI document, with the means to send a valid request to it. */
export async function listDocumentedRoutes(context) {
  const { paths } = (await context.server.http.get('/openapi.json')).data;
  return Object.entries(paths).flatMap(([pathTemplate, operations]) =>
    Object.entries(operations).map(([method, operation]) =>
      createRoute(context, {
        method: method.toUpperCase(),
        pathTemplate,
        operation,
      })
    )
  );
}
