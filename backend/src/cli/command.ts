import type { StoredConfig } from '../platform/config';

export interface Command {
  name: string;
  operands: string[];
  /** The flag with which the operator agrees to lose something. */
  consent?: string;
  summary: string;
  /** Answers with what to tell the operator. */
  run(config: StoredConfig, operands: string[], hasConsent: boolean): Promise<string>;
}
