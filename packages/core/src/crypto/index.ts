export { generateKeyPair, type KeyPair } from './hpke';
export * from './itemKeyEnvelope';
export * from './locationBlob';
export * from './recoveryKey';
