import Business from './index';
import WriteReview from './WriteReview';

export default {
  screens: [
    {name: 'Business', component: Business, path: 'businesses/:businessId'},
    {
      name: 'WriteReview',
      component: WriteReview,
      path: 'applications/:applicationId/review',
    },
  ],
};
