// What a business's managers see of a month, for the operator who pays it out.
import {addMonths, monthOf} from '../../rules/hosting.js';
import {koreaDay} from '../../rules/koreaTime.js';
import {loadBusiness} from '../businesses/business.js';
import {sendSheet, statementSheet} from '../host/spreadsheets.js';
import {loadStatement} from '../host/statement.js';
import {languageOf} from '../pages/shared.js';
import {callOf} from './handlers.js';

export const statementPage = {
  view: 'statement',
  async load(ctx, {params, query, now}) {
    const month = query.month ?? monthOf(koreaDay(now));
    return {
      business: await loadBusiness(ctx, params.id),
      statement: await loadStatement(ctx, params.id, month),
      otherMonths: {previous: addMonths(month, -1), next: addMonths(month, 1)},
    };
  },
};

export async function downloadStatement(request, reply) {
  const {ctx} = request.server;
  const {statement} = await statementPage.load(ctx, callOf(request));
  return sendSheet(reply, statementSheet(statement, languageOf(request)));
}
