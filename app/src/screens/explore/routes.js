import Explore from './index';
import Search from './Search';

export default {
  tab: {name: 'Explore', component: Explore, path: 'explore'},
  screens: [{name: 'Search', component: Search, path: 'search'}],
};
