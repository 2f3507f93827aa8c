import { renderHook } from '@testing-library/react-native';

import { useRoutePreloading } from './use-route-preloading';

const PATHS = ['./index.tsx', './vials.tsx'];

function renderPreloading() {
  jest.useFakeTimers();
  const routeContext = Object.assign(jest.fn(), { keys: () => PATHS });
  const { unmount } = renderHook(() => useRoutePreloading(routeContext));
  return { routeContext, unmount };
}

it('loads no route before the first frame', () => {
  const { routeContext } = renderPreloading();

  expect(routeContext).not.toHaveBeenCalled();
});

it('loads each route once', async () => {
  const { routeContext } = renderPreloading();

  await jest.runAllTimersAsync();

  expect(routeContext.mock.calls).toEqual([['./index.tsx'], ['./vials.tsx']]);
});

it('loads no route after unmounting', async () => {
  const { routeContext, unmount } = renderPreloading();

  unmount();
  await jest.runAllTimersAsync();

  expect(routeContext).not.toHaveBeenCalled();
});
