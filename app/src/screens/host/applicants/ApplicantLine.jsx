import {StyleSheet} from 'react-native';
import EditableRow from '../../../components/lists/EditableRow';
import {TableHead, TableLine} from '../table';
import {MainActions, Marks, MoreActions, Said, Who} from './applicantParts';

const styles = StyleSheet.create({
  who: {flex: 4},
  said: {flex: 5},
  marks: {flex: 4},
  actions: {width: 188, flexDirection: 'row', justifyContent: 'flex-end'},
  buttons: {flex: 1},
});

const COLUMNS = ['who', 'said', 'marks', 'actions'].map(name => ({
  name,
  style: styles[name],
}));

export const ApplicantColumns = () => (
  <TableHead columns={COLUMNS} words="host.applicants.columns" />
);

/** ApplicantCard, as a line of the table under ApplicantColumns. */
export default function ApplicantLine({applicant, edit, actions}) {
  const cells = {
    who: <Who applicant={applicant} />,
    said: <Said applicant={applicant} />,
    marks: <Marks applicant={applicant} />,
    actions: !edit?.editing && (
      <>
        <MainActions
          applicant={applicant}
          actions={actions}
          style={styles.buttons}
        />
        <MoreActions applicant={applicant} actions={actions} />
      </>
    ),
  };
  const asCheckbox = edit?.editing && {
    Frame: EditableRow,
    edit,
    id: applicant.id,
  };
  return <TableLine columns={COLUMNS} cells={cells} {...asCheckbox} />;
}
