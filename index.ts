import { phoneServices } from './platform/phone';
import { syncInBackground } from './platform/phone/notifications/background-sync';
import { launch } from './platform/shared/launch';

const services = phoneServices(String(process.env.EXPO_PUBLIC_SERVER_URL));
syncInBackground(launch(services), services);
