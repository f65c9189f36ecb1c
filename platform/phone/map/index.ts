import type { MapServices } from '../../../src/services/map';
import { PhoneMap } from './PhoneMap';

export const mapServices = (_serverUrl: string): MapServices => ({ MapView: PhoneMap });
