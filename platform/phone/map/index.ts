import type { MapServices } from '../../../src/services/map';
import { location } from './location';
import { PhoneMap } from './PhoneMap';

export const mapServices = (_serverUrl: string): MapServices => ({ MapView: PhoneMap, location });
