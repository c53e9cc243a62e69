import {StyleSheet, View} from 'react-native';
import {Avatar, Card} from '../../../components';
import EditableRow from '../../../components/lists/EditableRow';
import {colors, radius, space} from '../../../theme';
import {MainActions, Marks, MoreActions, Said, Who} from './applicantParts';

/** With `edit` in its editing state the card is one checkbox. */
export default function ApplicantCard({applicant, edit, actions}) {
  const {nickname, gender} = applicant.guest;
  const person = (
    <>
      <View style={styles.head}>
        <Avatar
          name={nickname}
          color={gender === 'female' ? colors.place : undefined}
        />
        <Who applicant={applicant} style={styles.who} />
        {!edit?.editing && (
          <MoreActions applicant={applicant} actions={actions} />
        )}
      </View>
      <Said applicant={applicant} style={styles.said} />
      <Marks applicant={applicant} />
    </>
  );
  return edit?.editing ? (
    <Card>
      <EditableRow edit={edit} id={applicant.id}>
        <View style={styles.beside}>{person}</View>
      </EditableRow>
    </Card>
  ) : (
    <Card>
      {person}
      <MainActions
        applicant={applicant}
        actions={actions}
        style={styles.buttons}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  beside: {flex: 1, gap: space.sm},
  head: {flexDirection: 'row', alignItems: 'center'},
  who: {flex: 1, marginLeft: space.ms},
  said: {
    padding: space.ms,
    borderRadius: radius.row,
    backgroundColor: colors.input,
  },
  buttons: {marginTop: space.xs},
});
