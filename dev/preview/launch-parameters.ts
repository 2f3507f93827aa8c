import { OPTION_NAMES } from './preview-options';

/** Returns the preview's URL parameters and removes them, leaving the route's own. */
export function consumeLaunchParameters(): Record<string, string> {
  const url = new URL(location.href);
  const parameters: Record<string, string> = {};
  for (const name of ['sample', ...OPTION_NAMES]) {
    const value = url.searchParams.get(name);
    if (value !== null) {
      parameters[name] = value;
      url.searchParams.delete(name);
    }
  }
  history.replaceState(history.state, '', url);
  return parameters;
}
