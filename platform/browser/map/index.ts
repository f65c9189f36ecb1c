import type { MapServices } from '../../../src/services/map';
import { LeafletMap } from './LeafletMap';

export const mapServices = (): MapServices => ({ MapView: LeafletMap });
