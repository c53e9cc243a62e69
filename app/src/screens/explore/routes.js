import Explore from './index';

export default {
  tab: {name: 'Explore', component: Explore, path: 'explore'},
  screens: [],
};
