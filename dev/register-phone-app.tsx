import { registerRootComponent } from 'expo';

import { App } from '@/app-root';
import type { Services } from '@/services/services';

import { FakeBillingService } from './stand-ins/fake-billing-service';

/** A development build has no store listing, so billing is its one stand-in. */
export function registerPhoneApp(nativeServices: Services): void {
  const services = { ...nativeServices, billing: new FakeBillingService() };
  registerRootComponent(() => <App services={services} />);
}
