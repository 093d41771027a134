import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { readExamples } from './examples';
import { INTENT_MODEL } from './intentModel';
import type { ModelDefinition } from './modelDefinition';
import { SAFETY_MODEL } from './safetyModel';
import { trainModel } from './trainModel';

const MODELS = new Map<string, ModelDefinition>([
  ['intents', INTENT_MODEL],
  ['safety', SAFETY_MODEL],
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

const { values, positionals } = parseArgs({
  options: { check: { type: 'boolean' } },
  allowPositionals: true,
});
const modelNames = positionals.length > 0 ? positionals : [...MODELS.keys()];
for (const modelName of modelNames) {
  const definition = MODELS.get(modelName);
  if (!definition) throw new Error(`Unknown model "${modelName}", expected intents or safety`);
  if (values.check) checkWeights(definition);
  else writeWeights(definition);
}
