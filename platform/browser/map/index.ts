import type { MapServices } from '../../../src/services/map';
import { LeafletMap } from './LeafletMap';
import { location } from './location';

export const mapServices = (_serverUrl: string): MapServices => ({ MapView: LeafletMap, location });
