import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {weekCopyFields} from '../../../../../rules/eventCopies.js';
import {Field, Icon, Notice, QueryView, Row} from '../../../components';
import {useHostWeekQuery} from '../../../store/hostApi';
import {formatSchedule} from '../../../utils/format';
import CopyPage from './CopyPage';
import {toggled} from './toggled';
import WeeksChoice, {USUAL_WEEKS} from './WeeksChoice';

const LIMIT = weekCopyFields.eventIds.maxItems;

const wentAhead = ({status, hidden}) =>
  !hidden && !['draft', 'cancelled'].includes(status);

export default function CopyWeek({week}) {
  const {t} = useTranslation();
  const query = useHostWeekQuery(week);
  const [weeks, setWeeks] = useState(USUAL_WEEKS);
  const [tappedIds, setTappedIds] = useState([]);
  const isChosen = event => wentAhead(event) !== tappedIds.includes(event.id);
  const eventIds = (query.currentData?.items ?? [])
    .filter(isChosen)
    .map(({id}) => id);

  const row = event => (
    <Row
      key={event.id}
      role="checkbox"
      aria-checked={isChosen(event)}
      title={event.title}
      subtitle={formatSchedule(event.startsAt, event.endsAt)}
      right={
        <Icon
          size={26}
          name={isChosen(event) ? 'checkmark-circle' : 'ellipse-outline'}
        />
      }
      onPress={() => setTappedIds(toggled(tappedIds, event.id))}
    />
  );
  return (
    <CopyPage
      url="/host/copies"
      data={{eventIds, weeks}}
      count={eventIds.length * weeks}
      problem={
        eventIds.length > LIMIT &&
        t('host.copies.tooManyEvents', {limit: LIMIT})
      }>
      <WeeksChoice
        value={weeks}
        onChange={setWeeks}
        hint={t('host.copies.weekHint')}
      />
      <QueryView query={query} skeleton="row">
        {({items}) => (
          <Field label={t('host.copies.events')}>
            <Notice text={items.length === 0 && t('host.copies.emptyWeek')} />
            {items.map(row)}
          </Field>
        )}
      </QueryView>
    </CopyPage>
  );
}
