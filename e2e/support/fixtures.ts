import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on a request to another origin and on any page error. */
export const test = baseTest.extend<{ networkGuard: void; errorGuard: void }>({
  networkGuard: [
    async ({ context, baseURL }, runTest) => {
      const previewHost = new URL('/', baseURL).host;
      const isExternalUrl = (url: URL) => url.host !== previewHost;
      const externalUrls: string[] = [];

      await context.route(isExternalUrl, (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      });
      // No WebSocket reaches its server, so Metro cannot hot-reload the page during a test.
      await context.routeWebSocket(/.*/, (socket) => {
        if (isExternalUrl(new URL(socket.url()))) {
          externalUrls.push(socket.url());
        }
      });

      await runTest();

      expect(externalUrls, `Requests to a host other than ${previewHost}`).toEqual([]);
    },
    { auto: true },
  ],

  errorGuard: [
    async ({ context }, runTest) => {
      const errorMessages: string[] = [];

      context.on('weberror', (webError) => {
        const error = webError.error();
        errorMessages.push(error.stack || error.message);
      });
      context.on('console', (message) => {
        if (message.type() === 'error') {
          errorMessages.push(message.text());
        }
      });

      await runTest();

      expect(errorMessages, 'Uncaught exceptions and console errors').toEqual([]);
    },
    { auto: true },
  ],
});
