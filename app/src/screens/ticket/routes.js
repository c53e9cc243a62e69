import Ticket from './index';
import TicketSync from './TicketSync';

export default {
  screens: [
    {
      name: 'Ticket',
      component: Ticket,
      path: 'tickets/:applicationId',
      options: {animation: 'slide_from_bottom'},
    },
  ],
  Background: TicketSync,
};
