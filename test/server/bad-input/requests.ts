import fc from 'fast-check';
import { mostly, nearlyValid } from './nearly-valid';

/** An address is mostly right, so that the body behind it gets read. */
const PARAMETER_ODDS = 4;

/** The pages outside the API, as the OpenAPI document would describe them. */
const PAGES = {
  '/join/{code}': {
    get: { parameters: [{ in: 'path', name: 'code', required: true, schema: { type: 'string' } }] },
  },
};

export async function listOperations(server) {
  const text = await (await fetch(`${server.url}/openapi.json`)).text();
  const { schemas } = JSON.parse(text).components;
  const { paths } = JSON.parse(text, (_, value) =>
    value?.$ref ? schemas[value.$ref.split('/').at(-1)] : value,
  );
  return Object.entries({ ...paths, ...PAGES }).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody }]) => ({
      method: method.toUpperCase(),
      path,
      parameters,
      bodySchema: requestBody?.content['application/json'].schema,
    })),
  );
}

/** Nearly valid requests for one operation, most of them from the club's admin. */
export function requestsFor({ method, path, parameters, bodySchema }, club) {
  const real = { ...club.real, id: club.ids[path.split('/')[1]] };
  const tokens = club.users.map(({ token }) => token);
  return fc.record({
    method: fc.constant(method),
    address: addresses(path, parameters, real),
    body: bodySchema ? jsonTexts(bodySchema, real) : fc.constant(undefined),
    token: mostly(fc.constant(tokens[0]), fc.constantFrom(...tokens, 'unknown'), 3),
  });
}

/** Now and then the text is cut short. */
export function jsonTexts(schema, real) {
  const whole = nearlyValid(schema, real).map((value) => JSON.stringify(value));
  const cutShort = whole.map((text) => text.slice(0, -1));
  return mostly(whole, cutShort, 30);
}

function addresses(path, parameters, real) {
  const values = parameters.map(({ name, schema, required }) => {
    const badEscape = fc.constantFrom('%', '%ff', '%ED%A0%80');
    const text = nearlyValid(schema, real, name, PARAMETER_ODDS).map(escaped);
    const value = mostly(text, badEscape, 30);
    return required ? value : fc.option(value, { freq: 2 });
  });
  return fc.tuple(...values).map((texts) => {
    let address = `${path}?`;
    for (const [index, parameter] of parameters.entries()) {
      const text = texts[index];
      if (parameter.in === 'path') address = address.replace(`{${parameter.name}}`, text);
      else if (text !== null) address += `${parameter.name}=${text}&`;
    }
    return address;
  });
}

function escaped(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return encodeURIComponent(text.toWellFormed());
}
