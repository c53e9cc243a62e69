// The import and Hermes rules are patterns, which would match nothing without complaint if mistyped.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ESLint} from 'eslint';
import {ROOT} from '../scripts/run.js';

const eslint = new ESLint({cwd: ROOT});

async function brokenRules(filePath, code) {
  const [{messages}] = await eslint.lintText(code, {filePath});
  return messages.map(message => message.ruleId);
}

const IMPORTS = 'no-restricted-imports';
const SYNTAX = 'no-restricted-syntax';

for (const [filePath, code, rule] of [
  ['rules/a.js', "import '../server/a.js';", IMPORTS],
  ['rules/a.js', "import '../app/src/a.js';", IMPORTS],
  ['rules/a.js', "import 'node:crypto';", IMPORTS],
  ['server/app.js', "import './demo/routes.js';", IMPORTS],
  ['server/events/a.js', "import './routes.js';", IMPORTS],
  ['server/events/a.js', "import '../testkit/server.js';", IMPORTS],
  ['server/applications/a.js', "import '../payments/pay.js';", IMPORTS],
  ['server/reports/routes.js', "import '../account/myPage.js';", IMPORTS],
  ['app/src/screens/home/a.js', "import '../event/routes';", IMPORTS],
  ['app/src/services/a.js', "import '../store/api';", IMPORTS],
  ['app/src/store/a.js', "import '../hooks/useUser';", IMPORTS],
  ['app/src/hooks/a.js', "import '../screens/home';", IMPORTS],
  ['rules/a.js', '[].toSorted();', 'no-restricted-properties'],
  ['app/src/a.js', 'new Map().values().map(String);', SYNTAX],
  ['app/src/a.jsx', "export default {color: '#fff'};", SYNTAX],
  ['app/src/a.js', "console.log('a');", 'no-console'],
]) {
  test(`${filePath} may not hold ${code}`, async () => {
    assert.deepEqual(await brokenRules(filePath, code), [rule]);
  });
}

for (const [filePath, code] of [
  ['server/cli.js', "import './demo/routes.js';"],
  ['server/events/a.test.js', "import '../demo/routes.js';"],
  ['app/src/theme.js', "export default {brand: '#fff'};"],
  ['app/src/a.js', 'Object.values({}).map(String);'],
]) {
  test(`${filePath} may hold ${code}`, async () => {
    assert.deepEqual(await brokenRules(filePath, code), []);
  });
}
