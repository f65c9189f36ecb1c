import type { MapServices } from '../../../src/services/map';
import { LeafletMap } from './LeafletMap';

export const mapServices = (_serverUrl: string): MapServices => ({ MapView: LeafletMap });
