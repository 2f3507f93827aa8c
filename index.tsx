import { registerRootComponent } from 'expo';

import { App } from '@/app-root';
import { createNativeServices } from '@/native/create-native-services';

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
