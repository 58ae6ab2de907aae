import { registerRootComponent } from 'expo';
import { createApp } from '@/app/create-app';
import { createHttpApi } from '@/lib/api/http-api';
import { createDeviceServices } from '@/lib/device';
import { configuredApiUrl } from '@/lib/device/api-url';

const apiUrl = configuredApiUrl();

registerRootComponent(createApp({ api: createHttpApi(apiUrl), ...createDeviceServices(apiUrl) }));
