import Host from './index';

export default {
  tab: {name: 'Host', component: Host, path: 'host', staffOnly: true},
  screens: [],
};
