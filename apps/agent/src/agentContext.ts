import type { AgentStore } from './agentStore';
import type { ComputerSystem } from './system/computerSystem';

export interface AgentContext {
  store: AgentStore;
  system: ComputerSystem;
  printLine: (text: string) => void;
}
