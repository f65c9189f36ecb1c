import type { MapServices } from '../../../src/services/map';
import { PhoneMap } from './PhoneMap';

export const mapServices = (): MapServices => ({ MapView: PhoneMap });
