import { runCli } from './cli';
import { createHostSystem } from './system/hostSystem';

await runCli(createHostSystem());
