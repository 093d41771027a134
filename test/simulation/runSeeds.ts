import cluster from 'node:cluster';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { runSimulation } from './runSimulation';

const { values } = parseArgs({
  options: {
    first: { type: 'string', default: '1' },
    count: { type: 'string', default: '10000' },
    jobs: { type: 'string', default: String(availableParallelism()) },
  },
});
const FIRST_SEED = parsePositiveInteger('first');
const SEED_COUNT = parsePositiveInteger('count');
const JOB_COUNT = parsePositiveInteger('jobs');

function parsePositiveInteger(name: keyof typeof values) {
  const value = Number(values[name]);
  if (Number.isInteger(value) && value > 0) return value;
  throw new RangeError(`--${name} is "${values[name]}"; expected a positive integer`);
}

async function runJob(jobIndex: number) {
  for (let index = jobIndex; index < SEED_COUNT; index += JOB_COUNT) {
    const seed = FIRST_SEED + index;
    await runSimulation(seed).then(
      () => process.send?.('passed'),
      (error) => console.error(`Seed ${seed} failed:`, error),
    );
  }
  cluster.worker?.disconnect();
}

async function runAllJobs() {
  let passedCount = 0;
  cluster.on('message', (_worker, message) => {
    if (message === 'passed') passedCount += 1;
  });
  const workers = Array.from({ length: JOB_COUNT }, () => cluster.fork());
  await Promise.all(workers.map((worker) => once(worker, 'exit')));
  console.log(`${passedCount} of ${SEED_COUNT} seeds passed`);
  process.exitCode = passedCount === SEED_COUNT ? 0 : 1;
}

void (cluster.worker ? runJob(cluster.worker.id - 1) : runAllJobs());
