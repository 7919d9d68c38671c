import {statSync} from 'node:fs';
import {InvalidArgumentError} from 'commander';
import {z} from 'zod';
import type {CalendarDate} from '../../models/calendar-date';
import {findChoice} from '../operations/find-choice';
import {resolveUserPath} from '../operations/resolve-user-path';

type OptionParser<Value> = (text: string) => Value;

const FORMAT_EXTENSION_PATTERN =
  /\.(?:csv|docx?|(?:geo)?json|gpkg|gpx|html|key|km[lz]|ods|pdf|pem|shp|sqlite|xlsx?|zip)$/i;

/** `npm run` changes to the package's directory, and stores the user's in `INIT_CWD`. */
export function parsePath(text: string): string {
  if (text === '') {
    throw new InvalidArgumentError('The path is empty.');
  }
  const {npm_lifecycle_event: scriptName, INIT_CWD} = process.env;
  return resolveUserPath(text, scriptName === 'cli' ? INIT_CWD : '');
}

export function parseInputPath(text: string): string {
  const filePath = parsePath(text);
  if (statSync(filePath, {throwIfNoEntry: false})?.isDirectory() ?? true) {
    throw new InvalidArgumentError(`There is no file at "${filePath}".`);
  }
  return filePath;
}

/** Refuses the extension of another format, which also keeps an output from replacing a key. */
export function createOutputPathParser(
  extensions: string[],
): OptionParser<string> {
  return text => {
    if (text.endsWith('/')) {
      throw new InvalidArgumentError('Expected a file, not a directory.');
    }
    const extension = FORMAT_EXTENSION_PATTERN.exec(text)?.[0];
    if (extension && !findChoice(extensions, extension)) {
      throw new InvalidArgumentError(
        `This command writes ${extensions.join(' or ')}, not ${extension}.`,
      );
    }
    return parsePath(text);
  };
}

export function parseDate(text: string): CalendarDate {
  const result = z.iso.date().safeParse(text.trim());
  if (!result.success) {
    throw new InvalidArgumentError('Expected a valid date as YYYY-MM-DD.');
  }
  return result.data;
}

export function parseMonthNumber(text: string): number {
  const result = z.coerce.number().int().min(1).max(12).safeParse(text);
  if (!result.success) {
    throw new InvalidArgumentError('Expected an integer from 1 to 12.');
  }
  return result.data;
}

/** Unlike `Option.choices`, ignores letter case and surrounding spaces. */
export function createChoiceParser<Choice extends string>(
  choices: readonly Choice[],
): OptionParser<Choice> {
  return text => {
    const choice = findChoice(choices, text);
    if (!choice) {
      throw new InvalidArgumentError(`Expected one of ${choices.join(', ')}.`);
    }
    return choice;
  };
}

/** Accumulates the values of a repeated option, each split at `separator`. */
export function createListParser<Value>(
  parseValue: OptionParser<Value>,
  separator?: string,
): (text: string, previousValues?: Value[]) => Value[] {
  return (text, previousValues = []) => [
    ...previousValues,
    ...(separator ? text.split(separator) : [text]).map(parseValue),
  ];
}
