import {useTranslation} from 'react-i18next';
import {birthYearOf} from '../../../../rules/age.js';
import {Card, Checkbox, Text} from '../../components';
import useUser from '../../hooks/useUser';
import {describeGuest} from '../../utils/people';

/** The two things agreed to, each with its own tick. The tick by the button sets both. */
export default function Consent({event, ticks}) {
  const {t} = useTranslation();
  const {nickname, gender, birthDate} = useUser();
  const values = {
    business: event.business.name,
    profile: `${nickname} · ${describeGuest({gender, birthYear: birthYearOf(birthDate)})}`,
  };
  return (
    <Card title={t('apply.consent.title')}>
      <Checkbox
        label={t(`apply.consent.${event.myFeeKrw > 0 ? 'paid' : 'free'}`)}
        {...ticks.terms}
      />
      <Checkbox label={t('apply.consent.sharing', values)} {...ticks.sharing} />
      {['what', 'why', 'never'].map(key => (
        <Text key={key} variant="caption" tone="muted">
          {t(`apply.consent.${key}`, values)}
        </Text>
      ))}
    </Card>
  );
}
