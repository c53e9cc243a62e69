// npm runs this after its own install, so unlike buildWeb.js it must not start another.
import {exitWithReason} from './run.js';
import {buildWebIfStale} from './webBuild.js';

await buildWebIfStale().catch(exitWithReason);
