import {useTranslation} from 'react-i18next';
import {isActive} from '../../../../rules/application.js';
import {GENDERS} from '../../../../rules/fields.js';
import {Card} from '../index';
import {colors} from '../../theme';
import {errorText} from '../../utils/errors';
import {formatPrice, words} from '../../utils/format';
import IconLine from './IconLine';
import {feesFor} from './terms';
import useEligibility from './useEligibility';
import {dotted} from './wording';

function Verdict({event}) {
  const {t} = useTranslation();
  const code = useEligibility(event);
  // The notices and the capsule say these.
  if (['already_applied', 'event_cancelled'].includes(code)) return null;
  if (code === 'event_full' && event.waitingList) return null;
  return code ? (
    <IconLine icon="close-circle" color={colors.danger} tone="danger" bold>
      {errorText({code}, 'event')}
    </IconLine>
  ) : (
    <IconLine icon="checkmark-circle" color={colors.success} bold>
      {t('event.conditions.met')}
    </IconLine>
  );
}

/** Whether I can join and why not, each gender's terms, and the host's own conditions. */
export default function Conditions({event, terms, preview}) {
  const {t} = useTranslation();
  const priceOf = gender => formatPrice(feesFor(event, gender));
  const showsPrices =
    !isActive(event.myApplication) && priceOf('female') !== priceOf('male');
  const termsOf = gender =>
    event.genders[gender].capacity === 0
      ? t('event.seats.none')
      : dotted(
          words().ageBand(event.genders[gender]),
          showsPrices && priceOf(gender),
        );
  const isSameForAll = termsOf('female') === termsOf('male');
  return (
    <Card title={t('event.conditions.title')}>
      {!preview && <Verdict event={event} />}
      {isSameForAll ? (
        <IconLine icon="people">{termsOf('female')}</IconLine>
      ) : (
        GENDERS.map(gender => (
          <IconLine key={gender} icon={gender}>
            {dotted(words().gender(gender), termsOf(gender))}
          </IconLine>
        ))
      )}
      {Boolean(terms?.conditions) && (
        <IconLine icon="document-text" selectable>
          {terms.conditions}
        </IconLine>
      )}
    </Card>
  );
}
