import '@expo/metro-runtime';
import { browserServices } from '../platform/browser';
import { launch } from '../platform/shared/launch';
import { withStandIns } from './stand-ins';

launch(withStandIns(browserServices(process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin)));
