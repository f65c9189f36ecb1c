import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { Workspace } from '../store/workspace';
import type { AppRoutes } from './screens';

export type Destination = { [Name in keyof AppRoutes]: { name: Name; params: AppRoutes[Name] } }[keyof AppRoutes];

export const navigationRef = createNavigationContainerRef();

let awaited: Destination | undefined;

/** Goes to the screen that was waiting for its farm to open, if there is one. */
export function arrive() {
  if (awaited) navigationRef.dispatch(StackActions.push(awaited.name, awaited.params));
  awaited = undefined;
}

/** Opens a farm at its map, or at `destination`, whichever farm is open now. It is kept on the device from then on. */
export async function openFarm(workspace: Workspace, farmId: string, destination?: Destination) {
  const { currentFarmId, switchedOff } = workspace.profile;
  awaited = destination;
  if (farmId !== currentFarmId) {
    await workspace.updateProfile({ currentFarmId: farmId, switchedOff: switchedOff.filter((id) => id !== farmId) });
  } else if (navigationRef.isReady()) {
    if (destination) arrive();
    else navigationRef.dispatch(StackActions.popTo('Home', { screen: 'Map' }));
  }
}
