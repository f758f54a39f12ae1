import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '../src/createApp';
import { createFakePushGateway } from './createFakePushGateway';
import { getDevApiUrl } from './getDevApiUrl';

// Loaded on demand, because each set uses modules that the other platform lacks.
const platformAdapters =
  Platform.OS === 'web'
    ? require('./browser').browserAdapters
    : require('../src/adapters').nativeAdapters;

registerRootComponent(
  createApp({
    ...platformAdapters,
    apiUrl: getDevApiUrl(),
    createPushGateway: createFakePushGateway,
  }),
);
