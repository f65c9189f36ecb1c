import type { Demo } from './farm';

export async function seedLayers(_demo: Demo) {}
