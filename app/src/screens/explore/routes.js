import Explore from './index';
import Saved from './Saved';
import Search from './search';

export default {
  tab: {name: 'Explore', component: Explore, path: 'explore'},
  screens: [
    {name: 'Search', component: Search, path: 'search'},
    {name: 'Saved', component: Saved, path: 'saved'},
  ],
};
