import {useTranslation} from 'react-i18next';
import {EVENT_TYPES} from '../../../../rules/fields.js';
import Cover from '../../components/event/Cover';
import {words} from '../../utils/format';
import CountedChoice from './CountedChoice';
import {toggled} from './filters';

const COVER_SIZE = {width: 48, height: 48};

export default function TypeChoices({draft, counts, onEdit}) {
  const {t} = useTranslation();
  return EVENT_TYPES.map(type => (
    <CountedChoice
      key={type}
      title={words().eventType(type)}
      subtitle={t(`explore.type.hints.${type}`)}
      left={<Cover event={{type}} style={COVER_SIZE} />}
      count={counts?.types[type]}
      checked={Boolean(draft.type?.includes(type))}
      onPress={() => onEdit({type: toggled(draft.type, type)})}
    />
  ));
}
