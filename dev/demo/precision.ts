import type { Demo } from './farm';

export async function seedPrecision(_demo: Demo) {}
