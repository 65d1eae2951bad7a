/** Opens a download link as a browser would: with no token, on the server behind PUBLIC_URL. */
export function followLink(server, url) {
  const { pathname, search } = new URL(url);
  return fetch(server.url + pathname + search);
}
