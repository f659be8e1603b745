import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';

import type * as z from 'zod';

import { describeError } from './errorMessage';

export interface Prompter {
  /** Repeats `question` until the answer is valid. Rejects at the end of the input. */
  askQuestion: <T>(question: string, schema: z.ZodType<T>) => Promise<T>;
  close: () => void;
}

export function createPrompter(input: Readable, output: Writable): Prompter {
  const readline = createInterface({ input, output });
  // Unlike `readline.question`, the iterator keeps piped lines that arrive before their question.
  const lines = readline[Symbol.asyncIterator]();

  async function askQuestion<T>(question: string, schema: z.ZodType<T>): Promise<T> {
    readline.setPrompt(`${question}: `);
    output.write(readline.getPrompt());

    const line = await lines.next();
    if (line.done) {
      throw new Error(`No answer to "${question}".`);
    }

    const answer = schema.safeParse(line.value);
    if (answer.success) {
      return answer.data;
    }
    output.write(`${describeError(answer.error)}\n`);
    return askQuestion(question, schema);
  }

  return { askQuestion, close: () => readline.close() };
}
