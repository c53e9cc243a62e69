import {forgetExports} from '../../services/otherApps/fileExport';
import {useHostDeskQuery} from '../../store/hostApi';
import Applicants from './applicants';
import DeskWatcher from './DeskWatcher';
import EventForm from './form';
import HostEvent from './HostEvent';
import Host from './index';
import Takings from './Takings';

const usePendingCount = () => useHostDeskQuery().currentData?.pendingCount;

export default {
  tab: {
    name: 'Host',
    component: Host,
    path: 'host',
    staffOnly: true,
    useBadge: usePendingCount,
  },
  screens: [
    {name: 'EventForm', component: EventForm, path: 'host/form'},
    {name: 'HostEvent', component: HostEvent, path: 'host/events/:eventId'},
    {
      name: 'Applicants',
      component: Applicants,
      path: 'host/events/:eventId/applicants',
    },
    {name: 'Takings', component: Takings, path: 'host/events/:eventId/takings'},
  ].map(screen => ({...screen, staffOnly: true})),
  Background: DeskWatcher,
  onSignOut: forgetExports,
};
