export * from './databaseDump';
export * from './devices';
export * from './httpClient';
export * from './items';
export * from './people';
export * from './sockets';
export * from './testServer';
export * from './users';
