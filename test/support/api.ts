/** Calls the API over HTTP. Each call resolves to `{ status, body }`. */
export function apiClient(url, token = undefined) {
  const call =
    (method) =>
    async (path, body = undefined, headers = {}) => {
      const response = await fetch(url + path, {
        method,
        headers: {
          'Content-Type': 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
          ...headers,
        },
        body: JSON.stringify(body),
      });
      return { status: response.status, body: await response.json() };
    };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}
