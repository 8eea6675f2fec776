import { createDeviceServices } from './platform/deviceServices';
import { connectToFirebase } from './platform/firebase';
import { parseServerSettings } from './platform/serverSettings';
import { registerApp } from './root/registerApp';

// The bundler inlines a variable only where it is written out in full.
const settings = parseServerSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
});
const deviceServices = createDeviceServices();

registerApp({ ...deviceServices, ...connectToFirebase(settings, deviceServices.secureStore) });
