import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EVENT_TYPES} from '../../../../rules/fields.js';
import {Icon, Toggle} from '../../components';
import {colors, eventTypeLooks, space} from '../../theme';
import CountedChoice from './CountedChoice';
import {toggled} from './filters';
import {typeName} from './wording';

export default function TypeChoices({draft, counts, onEdit}) {
  const {t} = useTranslation();
  return (
    <>
      <View style={styles.types}>
        {EVENT_TYPES.map(type => (
          <CountedChoice
            key={type}
            title={typeName(type)}
            subtitle={t(`explore.type.hints.${type}`)}
            left={
              <Icon
                name={eventTypeLooks[type].icon}
                color={eventTypeLooks[type].color}
                size={22}
              />
            }
            count={counts?.types[type]}
            checked={Boolean(draft.type?.includes(type))}
            onPress={() => onEdit({type: toggled(draft.type, type)})}
          />
        ))}
      </View>
      {['joinable', 'free'].map(name => (
        <Toggle
          key={name}
          label={t(`explore.${name}.label`)}
          hint={[
            name === 'joinable' && t('explore.joinable.hint'),
            counts && t('explore.count', {count: counts[name]}),
          ]
            .filter(Boolean)
            .join(' · ')}
          value={draft[name]}
          onChange={isOn => onEdit({[name]: isOn})}
          style={styles.toggle}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  types: {gap: space.xs},
  toggle: {backgroundColor: colors.input},
});
