import {text} from 'node:stream/consumers';
import {textLength} from '../../rules/text.js';
import {queryBuilder} from '../db/database.js';
import {createTransactions} from '../db/transactions.js';
import {openProductionDatabase} from '../production/database.js';
import {readSettings} from '../settings.js';
import {StartupError} from '../startupError.js';
import {
  activeOperators,
  addOperator,
  removeOperator,
  resetPassword,
  resetTotp,
} from './operators.js';
import {
  MAX_PASSWORD_CHARS,
  MIN_PASSWORD_CHARS,
  newPassword,
} from './passwords.js';

async function readPassword() {
  if (process.stdin.isTTY) {
    throw new StartupError(
      '--password-stdin reads from a pipe or a file, since a terminal would show the password.',
    );
  }
  const password = (await text(process.stdin)).trim();
  const length = textLength(password);
  if (
    length < MIN_PASSWORD_CHARS ||
    length > MAX_PASSWORD_CHARS ||
    /\p{Cc}/u.test(password)
  ) {
    throw new StartupError(
      `The password must be one line of ${MIN_PASSWORD_CHARS} to ${MAX_PASSWORD_CHARS} characters.`,
    );
  }
  return password;
}

const withPassword = (change, done) => async (tx, name, given) => {
  const password = given ?? newPassword();
  await change(tx, name, password);
  return given ? done : `${done}\nPassword, shown only now: ${password}`;
};

const ACTIONS = {
  add: withPassword(addOperator, 'Added. Sign in at /office.'),
  'reset-password': withPassword(resetPassword, 'Reset, and signed out.'),
  async 'reset-totp'(tx, name) {
    await resetTotp(tx, name);
    return 'Reset, and signed out. They enrol an authenticator at their next sign-in.';
  },
  async remove(tx, name) {
    await removeOperator(tx, name);
    return 'Removed, and signed out.';
  },
  async list(tx) {
    const rows = await activeOperators(tx)
      .select('name')
      .orderBy('name')
      .execute();
    return rows.map(({name}) => name).join('\n') || 'There are no operators.';
  },
};

export async function runOperator({positionals, values}, env) {
  const [action, ...names] = positionals;
  const nameCount = action === 'list' ? 0 : 1;
  if (!Object.hasOwn(ACTIONS, action) || names.length !== nameCount) {
    throw new StartupError(
      'Use: operator add <name>, reset-password <name>, reset-totp <name>, remove <name> or list.\nA password is never an argument: one is made for you, or use --password-stdin.',
    );
  }
  const {databaseUrl} = readSettings(env);
  if (!databaseUrl) {
    throw new StartupError(
      "DATABASE_URL is not set. It must be the production server's. The demo prints an operator of its own.",
    );
  }
  const password = values['password-stdin'] && (await readPassword());
  const pool = await openProductionDatabase(databaseUrl);
  try {
    const inTransaction = createTransactions(queryBuilder(pool));
    const outcome = await inTransaction(db =>
      ACTIONS[action]({db}, names[0], password),
    );
    console.log(outcome);
  } finally {
    await pool.end();
  }
}
