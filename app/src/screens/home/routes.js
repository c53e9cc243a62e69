import Home from './index';

export default {
  tab: {name: 'Home', component: Home, path: 'home'},
  screens: [],
};
