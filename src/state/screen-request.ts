import { router, type Href } from 'expo-router';
import { useSetAtom, useStore, type PrimitiveAtom } from 'jotai';
import { useCallback, useEffect, useState } from 'react';

// Route parameters hold only strings, so a screen that takes a draft or a callback receives it
// through an atom.

/** Returns a function that opens `href` and hands it a request. */
export function useOpenWithRequest<Request>(
  requestAtom: PrimitiveAtom<Request | null>,
  href: Href,
): (request: Request) => void {
  const setRequest = useSetAtom(requestAtom);

  return useCallback(
    (request) => {
      setRequest(request);
      router.navigate(href);
    },
    [href, setRequest],
  );
}

/** Returns the request that opened the calling screen, or null if a link opened it. */
export function useScreenRequest<Request>(
  requestAtom: PrimitiveAtom<Request | null>,
): Request | null {
  const store = useStore();
  const [request] = useState(() => store.get(requestAtom));

  useEffect(() => store.set(requestAtom, null), [requestAtom, store]);

  return request;
}
