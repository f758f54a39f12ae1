import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '../src/createApp';
import { createFakeBilling } from './createFakeBilling';
import { createFakePushGateway } from './createFakePushGateway';
import { DemoLoginPicker } from './DemoLoginPicker';
import { getDevApiUrl } from './getDevApiUrl';

// Loaded on demand, because each set uses modules that the other platform lacks.
const platformAdapters =
  Platform.OS === 'web'
    ? require('./browser').browserAdapters
    : require('../src/adapters').nativeAdapters;

/** Exposes the fake to the debugger console, for example `keyturnBilling.setStatus('lapsed')`. */
function createExposedBilling(dependencies) {
  globalThis.keyturnBilling = createFakeBilling(dependencies);
  return globalThis.keyturnBilling;
}

registerRootComponent(
  createApp({
    ...platformAdapters,
    apiUrl: getDevApiUrl(),
    createBilling: createExposedBilling,
    createPushGateway: createFakePushGateway,
    SignInAccessory: DemoLoginPicker,
  }),
);
