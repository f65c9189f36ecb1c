import { phoneServices } from '../platform/phone';
import { launch } from '../platform/shared/launch';
import { withStandIns } from './stand-ins';

launch(withStandIns(phoneServices(String(process.env.EXPO_PUBLIC_SERVER_URL))));
