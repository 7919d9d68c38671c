import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {OperatorError} from '../operator-error';

const MAX_LISTED_ISSUE_COUNT = 10;

function parseJson(bytes: Buffer, filePath: string): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', {fatal: true}).decode(bytes));
  } catch (error) {
    throw new OperatorError(
      `"${filePath}" is not JSON in UTF-8: ${String(error)}`,
    );
  }
}

export function readJsonFile<Content>(
  filePath: string,
  schema: z.ZodType<Content>,
): Content {
  const result = schema.safeParse(parseJson(readFileSync(filePath), filePath), {
    error: issue =>
      issue.input === undefined ? 'A required value is missing' : undefined,
  });
  if (!result.success) {
    const issues = result.error.issues.slice(0, MAX_LISTED_ISSUE_COUNT);
    throw new OperatorError(
      `"${filePath}" is invalid:\n${z.prettifyError({issues})}`,
    );
  }
  return result.data;
}
