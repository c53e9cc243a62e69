import {useImperativeHandle, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components';
import {space} from '../../../theme';
import AboutFields from './AboutFields';
import BookingFields from './BookingFields';
import ConditionFields from './ConditionFields';
import RefundFields from './RefundFields';
import ScheduleFields from './ScheduleFields';
import SeatFields from './SeatFields';
import VenueFields from './VenueFields';

// `holds` matches the names of a section's fields.
const SECTIONS = [
  {
    name: 'about',
    Fields: AboutFields,
    holds: /^(title|type|description|photo)/,
  },
  {
    name: 'when',
    Fields: ScheduleFields,
    holds: /^(day|applyUntil|answerBy)|Time$/,
  },
  {
    name: 'where',
    Fields: VenueFields,
    holds: /^(region|district|venue|address|point)/,
  },
  {name: 'seats', Fields: SeatFields, holds: /(capacity|Krw)$/},
  {
    name: 'who',
    Fields: ConditionFields,
    holds: /^(conditions|limitYears)|born/,
  },
  {name: 'booking', Fields: BookingFields, holds: /^questions/},
  {name: 'refunds', Fields: RefundFields, holds: /^refundRules/},
];

/** `ref.reveal(names)` scrolls to the first section that has one of those fields. */
export default function Sections({ref, scrollRef, ...fieldProps}) {
  const {t} = useTranslation();
  const views = useRef([]);

  useImperativeHandle(ref, () => ({
    reveal(names) {
      const scroll = scrollRef.current;
      const index = SECTIONS.findIndex(({holds}) =>
        names.some(name => holds.test(name)),
      );
      views.current[index]?.measureLayout(scroll.getInnerViewRef(), (x, y) =>
        scroll.scrollTo({y}),
      );
    },
  }));

  return SECTIONS.map(({name, Fields}, index) => (
    <View
      key={name}
      ref={view => {
        views.current[index] = view;
      }}
      style={styles.section}>
      <Text variant="bar" heading>
        {t(`host.form.sections.${name}`)}
      </Text>
      <Fields {...fieldProps} />
    </View>
  ));
}

const styles = StyleSheet.create({
  section: {gap: space.md, paddingBottom: space.lg},
});
