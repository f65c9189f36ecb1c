import { Fragment } from 'react';
import type { Services } from '../../src/services';
import { newId } from '../shared/ids';
import { watchNetwork } from '../shared/network';
import { DateInput } from './DateInput';
import { driveServices } from './drive';
import { viewerServices } from './viewer';
import { files } from './files';
import { mapServices } from './map';
import { notificationServices } from './notifications';
import { secrets, storage } from './storage';

export const phoneServices = (serverUrl: string): Services => ({
  serverUrl,
  storage,
  secrets,
  files,
  newId,
  network: watchNetwork(serverUrl),
  DateInput,
  SoleInstance: Fragment,
  ...mapServices(serverUrl),
  ...notificationServices(),
  ...driveServices(),
  ...viewerServices(),
});
