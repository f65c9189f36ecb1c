import { getRandomValues } from 'expo-crypto';
import uuid from 'react-native-uuid';

/** The library's own bytes come from Math.random, which is too weak for ids that also act as file keys. */
export const newId = () => uuid.v4({ random: [...getRandomValues(new Uint8Array(16))] });
