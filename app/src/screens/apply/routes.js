import Apply from './index';
import Payment from './Payment';
import {paymentPath} from './usePayment';

export default {
  screens: [
    {name: 'Apply', component: Apply, path: 'events/:eventId/apply'},
    {name: 'Payment', component: Payment, path: paymentPath(':applicationId')},
  ],
};
