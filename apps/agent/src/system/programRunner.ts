import { SECOND_MS } from '@nearhand/core';
import { execa } from 'execa';

const PROGRAM_TIMEOUT_MS = 30 * SECOND_MS;

export interface ProgramOptions {
  env?: Record<string, string>;
  /** Replaces the timeout: the program runs until it exits or `signal` aborts. */
  signal?: AbortSignal;
}

export type ProgramRunner = typeof runProgram;

/** Runs `file` without a shell. Resolves with its standard output and standard error. */
export async function runProgram(
  file: string,
  args: string[],
  { env, signal }: ProgramOptions = {},
): Promise<string> {
  const result = await execa(file, args, {
    // The parsers expect English output with decimal points.
    env: { ...env, LC_ALL: 'C.UTF-8' },
    stdin: 'ignore',
    all: true,
    reject: false,
    // notify-send closes its notification only on SIGINT.
    killSignal: 'SIGINT',
    ...(signal ? { cancelSignal: signal } : { timeout: PROGRAM_TIMEOUT_MS }),
  });

  if (result.failed && !result.isCanceled) {
    const failure = result.code === 'ENOENT' ? 'is not installed.' : `failed. ${result.all}`;
    throw new Error(`${file} ${failure}`.trim(), { cause: result });
  }
  return result.all;
}

/** Returns the capture groups of `pattern`, or throws an error that quotes `output`. */
export function matchOutput(output: string, pattern: RegExp): string[] {
  const match = pattern.exec(output);
  if (match === null) {
    throw new Error(`Unexpected program output: ${JSON.stringify(output)}`);
  }
  return match.slice(1);
}
