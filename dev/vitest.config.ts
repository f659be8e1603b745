import { defineProject } from 'vitest/config';

export default defineProject({ test: { name: 'dev', include: ['**/__tests__/*.test.ts'] } });
