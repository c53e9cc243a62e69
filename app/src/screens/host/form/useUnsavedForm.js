import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {toast} from '../../../components';
import i18n from '../../../locales';
import {readValue, writeValue} from '../../../services/storage/userStore';

const keyOf = formName => `eventForm:${formName}`;

export const readUnsavedForm = formName => readValue(keyOf(formName));

const store = (formName, state) =>
  writeValue(keyOf(formName), state).catch(() =>
    toast(i18n.t('host.unsaved.notKept'), 'warning'),
  );

/** Keeps `state` on the device while there is one. Call the returned function once it is saved or given up. */
export default function useUnsavedForm(formName, state) {
  const navigation = useNavigation();
  const isOver = useRef(false);

  useEffect(() => {
    if (!isOver.current) store(formName, state);
    return navigation.addListener('beforeRemove', () => {
      if (state && !isOver.current) toast(i18n.t('host.unsaved.kept'));
    });
  }, [formName, state, navigation]);

  return () => {
    isOver.current = true;
    store(formName, undefined);
  };
}
