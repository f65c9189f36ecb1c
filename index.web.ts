import { browserServices } from './platform/browser';
import { keepAppOffline } from './platform/browser/offline-copy';
import { launch } from './platform/shared/launch';

keepAppOffline();
launch(browserServices(window.location.origin));
