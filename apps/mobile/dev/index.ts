import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from '@/app/create-app';
import { createHttpApi } from '@/lib/api/http-api';
import { createStandIns } from './stand-ins';

/** The dev server runs on the machine that this bundle came from. */
function devApiUrl(): string {
  const { protocol, hostname, port } = new URL(
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  return `${protocol}//${hostname}:${process.env.EXPO_PUBLIC_API_PORT || port}`;
}

const apiUrl = devApiUrl();

registerRootComponent(createApp({ api: createHttpApi(apiUrl), ...createStandIns(apiUrl) }));
