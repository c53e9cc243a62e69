import Blocks from './Blocks';
import ReportHost from './ReportHost';
import Reports from './Reports';

export default {
  screens: [
    {name: 'Blocks', component: Blocks, path: 'me/blocks'},
    {name: 'Reports', component: Reports, path: 'me/reports'},
  ],
  Background: ReportHost,
};
