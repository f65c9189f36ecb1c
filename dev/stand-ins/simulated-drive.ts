import type { Services } from '../../src/services';

export const simulatedDrive = (_real: Services): Partial<Services> => ({});
