import { phoneServices } from './platform/phone';
import { launch } from './platform/shared/launch';

launch(phoneServices(String(process.env.EXPO_PUBLIC_SERVER_URL)));
