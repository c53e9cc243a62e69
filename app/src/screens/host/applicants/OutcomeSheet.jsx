import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Notice, Row, Sheet, StatusPill} from '../../../components';
import {errorText} from '../../../utils/errors';
import {describeGuest, nameOf} from '../../../utils/people';

/** What became of each person in a bulk decision, with the refused ones first. */
export default function OutcomeSheet({decision, results, onClose}) {
  const {t} = useTranslation();
  const refused = results.filter(result => !result.ok);
  const done = results.filter(result => result.ok);
  const doneWords = decision === 'approve' ? 'approved' : 'declined';
  return (
    <Sheet
      title={t(`host.decide.${decision}Count`, {count: done.length})}
      onClose={onClose}
      footer={<Button title={t('common.ok')} onPress={onClose} />}>
      <Notice
        tone="warning"
        text={
          refused.length > 0 &&
          t('host.decide.refused', {count: refused.length})
        }
      />
      {[...refused, ...done].map(({applicant, ok, code}) => (
        <Row
          key={applicant.id}
          title={nameOf(applicant.guest)}
          subtitle={
            ok ? describeGuest(applicant.guest) : errorText({code}, 'host')
          }
          right={
            <StatusPill
              tone={ok ? 'success' : 'danger'}
              label={t(ok ? `host.stage.${doneWords}` : 'host.decide.notDone')}
              style={styles.pill}
            />
          }
          style={styles.row}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 0, paddingHorizontal: 0, paddingVertical: 0},
  pill: {alignSelf: 'center'},
});
