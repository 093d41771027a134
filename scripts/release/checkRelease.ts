import { checkAutolinking } from './checkAutolinking';
import { checkBundles } from './checkBundles';
import { checkPermissions } from './checkPermissions';
import { checkSwiftSyntax } from './checkSwiftSyntax';

/** Each check returns one message for each problem that it finds. */
const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  Bundles: () => checkBundles('dist'),
  'Permissions and entitlements': checkPermissions,
  Autolinking: checkAutolinking,
  'Swift syntax': () => checkSwiftSyntax('modules'),
};

async function runChecks(): Promise<void> {
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    const problems = await runCheck();
    console.log(`${name}: ${problems.length === 0 ? 'passed' : 'FAILED'}`);
    for (const problem of problems) console.error(`  ${problem}`);
    if (problems.length > 0) process.exitCode = 1;
  }
}

void runChecks();
