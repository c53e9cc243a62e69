// Operator accounts. The changes run inside a transaction, and only from the command line.
import {foldText} from '../../rules/text.js';
import {StartupError} from '../startupError.js';
import {record} from './audit.js';
import {hashPassword} from './passwords.js';

const NAME = /^[\p{L}\p{N}][\p{L}\p{N}._@+-]{0,59}$/u;

export const activeOperators = ({db}) =>
  db.selectFrom('operators').where('passwordHash', 'is not', null);

const recordChange = (tx, action, {id}) =>
  record(tx, {action, subjectType: 'operator', subjectId: id});

export async function addOperator(tx, typedName, password) {
  const name = foldText(typedName);
  if (!NAME.test(name)) {
    throw new StartupError(
      "An operator's name is 1 to 60 letters, digits and . _ @ + -, starting with a letter or digit.",
    );
  }
  const added = await tx.db
    .insertInto('operators')
    .values({name, passwordHash: await hashPassword(password)})
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) {
    throw new StartupError(
      `There is already an operator "${name}". For a new password, use reset-password.`,
    );
  }
  await recordChange(tx, 'operator_added', added);
}

async function changeAndSignOut(tx, name, changes, action) {
  const changed = await tx.db
    .updateTable('operators')
    .set(changes)
    .where('name', '=', foldText(name))
    .where('passwordHash', 'is not', null)
    .returning('id')
    .executeTakeFirst();
  if (!changed) {
    throw new StartupError(`There is no operator "${name}".`);
  }
  await tx.db
    .deleteFrom('operatorSessions')
    .where('operatorId', '=', changed.id)
    .execute();
  await recordChange(tx, action, changed);
}

export const resetPassword = async (tx, name, password) =>
  changeAndSignOut(
    tx,
    name,
    {passwordHash: await hashPassword(password)},
    'password_reset',
  );

export const resetTotp = (tx, name) =>
  changeAndSignOut(tx, name, {totpSeed: null, totpStep: 0}, 'totp_reset');

export const removeOperator = (tx, name) =>
  changeAndSignOut(tx, name, {passwordHash: null}, 'operator_removed');
