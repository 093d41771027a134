import { parseArgs } from 'node:util';
import { formatPredictions, formatScores } from './evaluateMessages';
import { readLines } from './examples';

const { values, positionals } = parseArgs({
  options: { each: { type: 'boolean' } },
  allowPositionals: true,
});
const [path] = positionals;

if (path === undefined || positionals.length > 1) {
  console.error('Usage: npm run coach:eval -- FILE [--each]');
  process.exitCode = 2;
} else {
  const formatOutput = values.each ? formatPredictions : formatScores;
  for (const line of formatOutput(readLines(path))) console.log(line);
}
