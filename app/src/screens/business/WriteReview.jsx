import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {
  REVIEW_DAYS,
  reviewProblem,
  reviewRating,
  reviewText,
} from '../../../../rules/review.js';
import {
  EmptyState,
  Field,
  Page,
  QueryView,
  Row,
  SubmitFooter,
  TextField,
  toast,
} from '../../components';
import {mayPost} from '../../components/safety';
import useForm from '../../hooks/useForm';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useWrite from '../../hooks/useWrite';
import {goInstead} from '../../navigation/go';
import {serverNow} from '../../services/connection/serverClock';
import {useApplicationQuery} from '../../store/applicationsApi';
import {formatDay} from '../../utils/format';
import yupFrom from '../../utils/yupFrom';
import Stars from './Stars';

// The enum only makes a missing rating read "choose one" instead of "type one".
const validationSchema = object({
  rating: yupFrom({...reviewRating, enum: [1, 2, 3, 4, 5]}),
  text: yupFrom(reviewText),
});

const problemOf = ({checkedInAt, reviewId, event}) =>
  reviewProblem(
    {checkedInAt, reviewed: reviewId, endsAt: event.endsAt},
    serverNow(),
  );

export default function WriteReview({route}) {
  const {t} = useTranslation();
  const {applicationId} = route.params;
  const query = useApplicationQuery(applicationId);
  const send = useWrite(values => ({
    url: '/reviews',
    data: {applicationId, ...values},
    invalidates: [
      'Reviews',
      'Business',
      'Application',
      'Applications',
      'Event',
    ],
  }));
  const form = useForm({
    initialValues: {rating: null, text: ''},
    validationSchema,
    async onSubmit(values) {
      if (!(await mayPost(values.text))) return;
      const {ok, data} = await send.run(values);
      if (!ok) return;
      markSaved();
      toast(t('business.write.done'), 'success');
      goInstead('Business', {businessId: data.businessId, tab: 'reviews'});
    },
  });
  const markSaved = useLeaveGuard(form.dirty);
  const application = query.currentData;
  // Once typing has begun the form stays, and the server has the last word.
  const problem = application && !form.dirty && problemOf(application);
  const {error: ratingError, ...rating} = form.choice('rating');

  return (
    <Page
      back="close"
      navy
      title={t('business.write.title')}
      footer={
        application &&
        !problem && (
          <SubmitFooter
            title={t('business.write.action')}
            write={send}
            onPress={form.submitForm}
          />
        )
      }>
      <QueryView query={query} skeleton="row">
        {({event}) =>
          problem ? (
            <EmptyState
              icon="star-outline"
              title={t(`errors.${problem}`)}
              hint={t('business.write.rule', {days: REVIEW_DAYS})}
            />
          ) : (
            <>
              <Row
                title={event.title}
                subtitle={`${event.business.name} · ${formatDay(event.startsAt)}`}
              />
              <Field label={t('business.write.rating')} error={ratingError}>
                <Stars label={t('business.write.rating')} {...rating} />
              </Field>
              <TextField
                multiline
                label={t('business.write.text')}
                hint={t('business.write.hint', {min: reviewText.minLength})}
                limit={reviewText.maxLength}
                {...form.text('text')}
              />
            </>
          )
        }
      </QueryView>
    </Page>
  );
}
