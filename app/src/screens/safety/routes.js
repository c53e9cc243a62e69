import ReportHost from './ReportHost';
import SafetyList from './SafetyList';

export default {
  screens: [
    {name: 'Blocks', component: SafetyList, path: 'me/blocks'},
    {name: 'Reports', component: SafetyList, path: 'me/reports'},
  ],
  Background: ReportHost,
};
