import {installIfStale} from './install.js';
import {exitWithReason} from './run.js';
import {buildWebIfStale} from './webBuild.js';

await installIfStale().then(buildWebIfStale).catch(exitWithReason);
