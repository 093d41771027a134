import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ModelDefinition } from './modelDefinition';

export interface Example<Label extends string = string> {
  text: string;
  label: Label;
}

/** Returns the trimmed, non-empty lines of the file at `path`. */
export function readLines(path: string): string[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

export function readExamples<Label extends string>(
  definition: ModelDefinition<Label>,
): Example<Label>[] {
  return definition.labels.flatMap((label) => {
    const paths = [
      join(definition.trainingDirectory, `${label}.txt`),
      ...(definition.extraTrainingPaths?.[label] ?? []),
    ];
    return paths.flatMap(readLines).map((text) => ({ text, label }));
  });
}
