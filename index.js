import { registerRootComponent } from 'expo';
import { nativeAdapters } from './src/adapters';
import { createApp } from './src/createApp';

registerRootComponent(createApp({ ...nativeAdapters, apiUrl: process.env.EXPO_PUBLIC_API_URL }));
