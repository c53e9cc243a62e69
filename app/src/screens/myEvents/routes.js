import MyEvents from './index';

export default {
  tab: {name: 'MyEvents', component: MyEvents, path: 'my-events'},
  screens: [],
};
