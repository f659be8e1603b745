import { runCli } from '../cli';
import { createFakeSystem } from './fakeSystem';

await runCli(createFakeSystem(console.log));
