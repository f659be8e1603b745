import { defineProject } from 'vitest/config';

export default defineProject({ test: { name: 'dev', testTimeout: 60_000 } });
