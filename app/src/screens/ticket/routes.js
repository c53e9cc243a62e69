import Ticket from './index';

export default {
  screens: [
    {
      name: 'Ticket',
      component: Ticket,
      path: 'tickets/:applicationId',
      options: {animation: 'slide_from_bottom'},
    },
  ],
};
