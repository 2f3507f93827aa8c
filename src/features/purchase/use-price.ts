import { useEffect, useState } from 'react';

import { useServices } from '@/services/services-context';
import { fetchPrice } from '@/workflows/store-requests';

type Price = { status: 'loading' } | { status: 'unavailable' } | { status: 'ready'; text: string };

export function usePrice(): { price: Price; reloadPrice: () => void } {
  const { billing } = useServices();
  const [price, setPrice] = useState<Price>({ status: 'loading' });
  const isLoading = price.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      void fetchPrice(billing).then((text) =>
        setPrice(text === null ? { status: 'unavailable' } : { status: 'ready', text }),
      );
    }
  }, [billing, isLoading]);

  return { price, reloadPrice: () => setPrice({ status: 'loading' }) };
}
