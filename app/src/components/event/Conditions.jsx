import {useTranslation} from 'react-i18next';
import {feeFor} from '../../../../rules/eligibility.js';
import {GENDERS} from '../../../../rules/fields.js';
import {Card} from '../index';
import {colors} from '../../theme';
import {errorText} from '../../utils/errors';
import {formatDayTime, formatFee} from '../../utils/format';
import IconLine from './IconLine';
import useEligibility from './useEligibility';
import {bornRange} from './wording';

function Verdict({event}) {
  const {t} = useTranslation();
  const code = useEligibility(event);
  if (code === 'already_applied') return null;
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
export default function Conditions({event, preview}) {
  const {t} = useTranslation();
  const termsOf = gender => {
    const terms = event.genders[gender];
    return terms.capacity === 0
      ? t('event.seats.none')
      : `${bornRange(terms) ?? t('event.born.any')} · ${formatFee(feeFor(event, gender))}`;
  };
  const isSameForAll = termsOf('female') === termsOf('male');
  return (
    <Card title={t('event.conditions.title')}>
      {!preview && <Verdict event={event} />}
      {isSameForAll ? (
        <IconLine icon="people">{termsOf('female')}</IconLine>
      ) : (
        GENDERS.map(gender => (
          <IconLine key={gender} icon={gender}>
            {`${t(`common.gender.${gender}`)} · ${termsOf(gender)}`}
          </IconLine>
        ))
      )}
      <IconLine icon="hourglass">
        {t('event.conditions.applyUntil', {
          when: formatDayTime(event.applyUntil),
        })}
      </IconLine>
      {Boolean(event.conditions) && (
        <IconLine icon="document-text" selectable>
          {event.conditions}
        </IconLine>
      )}
    </Card>
  );
}
