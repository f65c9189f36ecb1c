import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import type { Services } from '../../src/services';
import { Gate } from '../../src/store/session';

/** Starts the app. The gate is returned so that background work shares the screens' session. */
export function launch(services: Services): Gate {
  const gate = new Gate(services);
  registerRootComponent(() => <App services={services} gate={gate} />);
  return gate;
}
