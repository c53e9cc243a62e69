import Me from './index';

export default {
  tab: {name: 'Me', component: Me, path: 'me'},
  screens: [],
};
