import {isManager} from '../../../../rules/staff.js';
import useUser from '../../hooks/useUser';
import late from '../../navigation/late';
import {forgetExports} from '../../services/otherApps/fileExport';
import {useHostDeskQuery} from '../../store/hostApi';
import DeskWatcher from './DeskWatcher';

const load = () => import('./screens');

const forStaff = (name, path, more) => ({
  name,
  path,
  component: late(load, name),
  staffOnly: true,
  ...more,
});
const forManagers = (name, path, more) =>
  forStaff(name, path, {managerOnly: true, ...more});
const WIDE = {wide: true};

function usePendingCount() {
  const desk = useHostDeskQuery().currentData;
  return isManager(useUser()) ? desk?.pendingCount : undefined;
}

export default {
  tab: forStaff('Host', 'host', {...WIDE, useBadge: usePendingCount}),
  screens: [
    forStaff('HostEvent', 'host/events/:eventId'),
    forManagers('AllEvents', 'host/events'),
    forManagers('EventForm', 'host/form'),
    forManagers('CopyEvent', 'host/copy'),
    forManagers('Queue', 'host/queue', WIDE),
    forManagers('Applicants', 'host/events/:eventId/applicants', WIDE),
    forManagers('Takings', 'host/events/:eventId/takings'),
    forManagers('Statement', 'host/statement', WIDE),
    forManagers('Bans', 'host/bans'),
  ],
  Background: DeskWatcher,
  onSignOut: forgetExports,
};
