import type { Demo } from './farm';

export async function seedLibrary(_demo: Demo) {}
