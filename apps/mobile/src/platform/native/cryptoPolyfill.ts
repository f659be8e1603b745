import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto` global. Key generation and HPKE need only this function of it.
Object.assign(globalThis, { crypto: { getRandomValues } });
