// node scripts/test.js [suite [its tool's arguments]]. With no suite, runs those of `npm test`.
import {availableParallelism} from 'node:os';
import {listFiles} from './files.js';
import {installIfStale} from './install.js';
import {APP_DIR, exitWithReason, runNode, runTool} from './run.js';
import {buildWebIfStale} from './webBuild.js';

// Each test file holds a database in memory, so more at once only swaps.
const CONCURRENCY = Math.min(availableParallelism(), 4);

const FEWER_COLLECTIONS = '--max-semi-space-size=64';

const runJestAs = platform => args =>
  runTool('jest', args, {
    cwd: APP_DIR,
    env: {TEST_PLATFORM: platform, NODE_OPTIONS: FEWER_COLLECTIONS},
  });

// Node 20 takes no globs, and given a folder it runs every file under any test/.
const testFiles = (...dirs) =>
  dirs.flatMap(dir => listFiles(dir)).filter(file => file.endsWith('.test.js'));

function runNodeTests(files, args) {
  const named = args.some(arg => arg.endsWith('.js'));
  return runNode(
    [
      // Optimising its WebAssembly and JavaScript costs each short test file more than it saves.
      '--liftoff-only',
      '--no-opt',
      FEWER_COLLECTIONS,
      '--test',
      '--test-reporter=spec',
      `--test-concurrency=${CONCURRENCY}`,
      ...args,
      ...(named ? [] : files),
    ],
    {name: 'node --test'},
  );
}

function serverTestFiles() {
  const files = testFiles('rules', 'server');
  if (process.env.TEST_DATABASE_URL && process.env.TEST_REDIS_URL) {
    return files;
  }
  console.log(
    'Leaving out *.pg.test.js, which need TEST_DATABASE_URL and TEST_REDIS_URL.',
  );
  return files.filter(file => !file.endsWith('.pg.test.js'));
}

const SUITES = {
  lint: args => runTool('eslint', ['--max-warnings=0', '.', ...args]),
  format: () => runTool('prettier', ['--check', '--log-level=warn', '.']),
  server: args => runNodeTests(serverTestFiles(), args),
  app: runJestAs('ios'),
  android: runJestAs('android'),
  e2e: async args => {
    await buildWebIfStale();
    await runTool('@playwright/test', ['test', ...args]);
  },
  faults: args => runNodeTests(testFiles('faults'), args),
  checks: args => runNodeTests(testFiles('checks'), args),
};

/** Runs suites one after another, and gives a line on how each ended. */
async function runSuites(names, args) {
  const outcomes = [];
  for (const name of names) {
    console.log(`\n== ${name}`);
    const startedAt = performance.now();
    const error = await SUITES[name](args).then(
      () => null,
      failure => failure,
    );
    const seconds = Math.round((performance.now() - startedAt) / 1000);
    outcomes.push(`${name}: ${error?.message ?? 'passed'} (${seconds} s)`);
    if (error) {
      process.exitCode = 1;
    }
  }
  return outcomes;
}

const [suite, ...args] = process.argv.slice(2);
if (suite && !Object.hasOwn(SUITES, suite)) {
  exitWithReason(
    new Error(
      `"${suite}" is not a suite. Choose one of: ${Object.keys(SUITES).join(', ')}.`,
    ),
  );
}
await installIfStale().catch(exitWithReason);
// Side by side, because the first three leave a core idle.
const lanes = suite ? [[suite]] : [['lint', 'format', 'app'], ['server']];
const outcomes = await Promise.all(lanes.map(names => runSuites(names, args)));
console.log(`\n${outcomes.flat().join('\n')}`);
