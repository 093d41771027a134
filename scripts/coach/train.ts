import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { readExamples } from './examples';
import type { ModelDefinition } from './modelDefinition';
import { trainModel } from './trainModel';

const DEFINITION_LOADERS = new Map<string, () => Promise<ModelDefinition>>([
  ['intents', async () => (await import('./intentModel')).INTENT_MODEL],
  ['safety', async () => (await import('./safetyModel')).SAFETY_MODEL],
]);

function generateWeights(definition: ModelDefinition): string {
  return JSON.stringify(trainModel(definition, readExamples(definition)));
}

function writeWeights(definition: ModelDefinition): void {
  const weights = generateWeights(definition);
  writeFileSync(definition.weightsPath, weights);
  console.log(`Wrote ${definition.weightsPath} (${Buffer.byteLength(weights)} bytes)`);
}

function checkWeights(definition: ModelDefinition): void {
  const { weightsPath } = definition;
  if (
    existsSync(weightsPath) &&
    readFileSync(weightsPath, 'utf8') === generateWeights(definition)
  ) {
    console.log(`${weightsPath} is current`);
  } else {
    console.error(`${weightsPath} is stale. Run "npm run coach:train" and commit the result.`);
    process.exitCode = 1;
  }
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { check: { type: 'boolean' } },
    allowPositionals: true,
  });
  const modelNames = positionals.length > 0 ? positionals : [...DEFINITION_LOADERS.keys()];
  for (const modelName of modelNames) {
    const loadDefinition = DEFINITION_LOADERS.get(modelName);
    if (!loadDefinition)
      throw new Error(`Unknown model "${modelName}", expected intents or safety`);
    const definition = await loadDefinition();
    if (values.check) checkWeights(definition);
    else writeWeights(definition);
  }
}

void runCommand();
