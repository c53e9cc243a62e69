import Application from './Application';
import ApplicationWatcher from './ApplicationWatcher';
import MyEvents from './index';
import Payments from './Payments';

export default {
  tab: {name: 'MyEvents', component: MyEvents, path: 'my-events'},
  screens: [
    {
      name: 'Application',
      component: Application,
      path: 'applications/:applicationId',
    },
    {name: 'Payments', component: Payments, path: 'payments'},
  ],
  Background: ApplicationWatcher,
};
