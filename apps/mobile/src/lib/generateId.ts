// By path, because Node and Metro resolve the package's CommonJS default export differently.
import { v4 as generateUuid } from 'react-native-uuid/dist/v4.js';

/** Returns a UUID for a command or a report. It uses `Math.random`, so it is never a secret. */
export function generateId(): string {
  return generateUuid();
}
