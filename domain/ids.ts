import { v5 } from 'uuid';

const NAMESPACE = '6f1d3c52-8a47-4b09-9e35-d2c7a1f04b68';

/** The same parts give the same id on every device. react-native-uuid's own v5 does not follow the standard. */
export const derivedId = (...parts: string[]) => v5(parts.join(' '), NAMESPACE);
