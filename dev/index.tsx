/* eslint-disable @typescript-eslint/no-require-imports --
   Device SDKs throw when a browser evaluates them, and the preview needs a DOM, so each branch
   evaluates only its own modules. */
import { Platform } from 'react-native';

import type * as NativeServices from '@/native/create-native-services';

import { consumeLaunchParameters } from './preview/launch-parameters';
import type * as Preview from './preview/register-preview';
import type * as PhoneApp from './register-phone-app';

if (Platform.OS === 'web') {
  // expo-router reads the URL when it is evaluated, so the preview's parameters are removed first.
  const launchParameters = consumeLaunchParameters();
  const { registerPreview } = require('./preview/register-preview') as typeof Preview;
  registerPreview(launchParameters);
} else {
  const { createNativeServices } =
    require('@/native/create-native-services') as typeof NativeServices;
  const { registerPhoneApp } = require('./register-phone-app') as typeof PhoneApp;
  registerPhoneApp(createNativeServices());
}
