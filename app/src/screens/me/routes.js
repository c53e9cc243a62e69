import late from '../../navigation/late';
import DeleteAccount from './DeleteAccount';
import Me from './index';
import JoinBusiness from './JoinBusiness';

export default {
  tab: {name: 'Me', component: Me, path: 'me'},
  screens: [
    {name: 'JoinBusiness', component: JoinBusiness, path: 'me/join'},
    {name: 'DeleteAccount', component: DeleteAccount, path: 'me/delete'},
    {
      name: 'Team',
      component: late(() => import('./team')),
      path: 'me/team',
      managerOnly: true,
    },
    {
      name: 'BusinessDetails',
      component: late(() => import('./BusinessDetails')),
      path: 'me/business',
      managerOnly: true,
    },
  ],
};
