import type { Demo } from './farm';

export async function seedCatalogue(_demo: Demo) {}
