import { defineConfig } from 'vitest/config';

// Generous, because these limits only stop a hung test. Timings are measured in bench/.
const TIMEOUT_MS = 60_000;

export default defineConfig({
  test: {
    name: 'server',
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    // Vitest runs a project that has its own maxWorkers in its own group.
    sequence: { groupOrder: 1 },
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: TIMEOUT_MS / 2, interval: 10 } },
  },
});
