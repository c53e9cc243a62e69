/** The tabs in order, each with its solid icon. */
export const TAB_ICONS = {
  Home: 'home',
  Explore: 'compass',
  MyEvents: 'ticket',
  Chats: 'chatbubbles',
  Host: 'storefront',
  Me: 'person',
};
