export * from './apiClient';
export * from './apiError';
export * from './coalesceCalls';
export * from './commandPoller';
export type { EventStream, EventStreamHandlers } from './eventStream';
export * from './hasElapsed';
export * from './transport';
