export function convertToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Accepts `file:///a` and Java's `file:/a`, and drops a directory's trailing slash. */
export function convertToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/+/, '/').replace(/\/$/, ''));
}
