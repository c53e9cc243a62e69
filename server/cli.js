#!/usr/bin/env node
import {parseArgs} from 'node:util';
import {readSettings} from './settings.js';
import {StartupError} from './startupError.js';
import {VERSION} from './version.js';

// Each command loads its own code, so that production never loads the demo's.
const COMMANDS = {
  demo: {
    usage:
      'demo [--empty]   Try the app on this computer, with or without sample data',
    options: {empty: {type: 'boolean'}},
    async run({values}) {
      const {runDemo} = await import('./demo/command.js');
      await runDemo(readSettings(process.env), values);
    },
  },
  serve: {
    usage: 'serve   Run the production server on PostgreSQL',
    async run() {
      const {runServe} = await import('./production/command.js');
      await runServe(process.env);
    },
  },
  operator: {
    usage: [
      'operator add|reset-password <name> [--password-stdin]   Give someone a back office password',
      'operator reset-totp <name>   Let them enrol a new authenticator',
      'operator remove <name>   End their access',
      'operator list   Name everyone who has access',
    ].join('\n  '),
    options: {'password-stdin': {type: 'boolean'}},
    allowPositionals: true,
    async run(args) {
      const {runOperator} = await import('./office/command.js');
      await runOperator(args, process.env);
    },
  },
  'check-gateway': {
    usage: 'check-gateway <module>   Test a payment gateway module with ₩1,000',
    allowPositionals: true,
    async run({positionals}) {
      const {runGatewayCheck} = await import('./payments/checkCommand.js');
      await runGatewayCheck(positionals, process.env);
      // The operator's module may hold connections open.
      process.exit(0);
    },
  },
  reconcile: {
    usage:
      "reconcile --from <day> [--to <day>] [--orders <file>] [--dry-run]   Compare our books with the processor's, and repair them",
    options: {
      from: {type: 'string'},
      to: {type: 'string'},
      orders: {type: 'string'},
      'dry-run': {type: 'boolean'},
    },
    async run({values}) {
      const {runReconcile} = await import('./payments/reconcileCommand.js');
      const exitCode = await runReconcile(values, process.env);
      // Exiting at once would cut short a report that is going into a pipe.
      process.stdout.write('', () => process.exit(exitCode));
    },
  },
};

const USAGE = [
  'Usage: offline-party-discovery <command>',
  ...Object.values(COMMANDS).map(({usage}) => `  ${usage}`),
].join('\n');

async function main([name, ...args]) {
  if (name === '--version') {
    return console.log(VERSION);
  }
  if ([name, ...args].some(arg => arg === '--help' || arg === '-h')) {
    return console.log(USAGE);
  }
  if (!Object.hasOwn(COMMANDS, name)) {
    throw new StartupError(
      name ? `There is no command "${name}".\n${USAGE}` : USAGE,
    );
  }
  const {options, allowPositionals, run} = COMMANDS[name];
  return run(parseArgs({args, options, allowPositionals}));
}

try {
  await main(process.argv.slice(2));
} catch (error) {
  const isPlain =
    error instanceof StartupError || error.code?.startsWith('ERR_PARSE_ARGS');
  console.error(isPlain ? error.message : error);
  process.exit(1);
}
