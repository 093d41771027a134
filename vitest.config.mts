import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

function isSimulation({ moduleId }: TestSpecification): boolean {
  return moduleId.endsWith('/simulation.test.ts');
}

/** Without cached durations Vitest starts large files first, but the slowest file is small. */
class SimulationFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const otherFiles = await super.sort(files.filter((file) => !isSimulation(file)));
    return [...files.filter(isSimulation), ...otherFiles];
  }
}

export default defineConfig({
  test: {
    testTimeout: 120_000,
    // The default leaves one core idle, which means a single worker on two cores.
    maxWorkers: '100%',
    sequence: { sequencer: SimulationFirstSequencer },
    projects: [
      {
        extends: true,
        // These tests mock no module, so the files of one worker can share loaded modules.
        test: { name: 'app', include: ['{src,dev,scripts,test}/**/*.test.ts'], isolate: false },
      },
      { extends: true, test: { name: 'platform', include: ['platform/**/*.test.ts'] } },
    ],
  },
});
