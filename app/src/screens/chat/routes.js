import Chats from './index';

export default {
  tab: {name: 'Chats', component: Chats, path: 'chats'},
  screens: [],
};
