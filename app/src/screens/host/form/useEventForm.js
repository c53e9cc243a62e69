import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {toast} from '../../../components';
import useForm from '../../../hooks/useForm';
import {goBackTo, goInstead} from '../../../navigation/go';
import {askAboutDoubts} from './doubts';
import {mergeEdits, withPartOf} from './formParts';
import {
  crossFieldErrors,
  fieldRules,
  formFieldOf,
  problemText,
} from './formRules';
import {differ, valuesOf} from './formValues';
import useSaveEvent from './useSaveEvent';
import useUnsavedForm, {readUnsavedForm} from './useUnsavedForm';

const baseOf = event => ({version: event.version, values: valuesOf(event)});

const pathsIn = (errors, prefix = '') =>
  Object.entries(errors ?? {}).flatMap(([key, inner]) =>
    typeof inner === 'string'
      ? prefix + key
      : pathsIn(inner, `${prefix}${key}.`),
  );

/** The state and saving of the form called `formName`. It edits `event`, or starts a new one from `newValues`. */
export default function useEventForm({formName, event, newValues}) {
  const {t} = useTranslation();
  const [restored] = useState(() => readUnsavedForm(formName));
  // What the typing started from. A save names its version.
  const [base, setBase] = useState(() =>
    event ? (restored?.base ?? baseOf(event)) : {values: newValues()},
  );
  const [changes, setChanges] = useState([]);
  const [failure, setFailure] = useState(null);
  const [busy, setBusy] = useState(false);
  const scrollRef = useRef(null);
  const sectionsRef = useRef(null);
  const {id, save, checking} = useSaveEvent(event, restored?.id);
  const form = useForm({
    initialValues: {...base.values, ...restored?.values},
    validationSchema: fieldRules,
    validate: crossFieldErrors,
    // Submitting only shows the errors: each button then does its own thing.
    onSubmit: async () => {},
  });
  const {values, setValues} = form;
  const dirty = differ(values, base.values);
  const forget = useUnsavedForm(
    formName,
    useMemo(
      () => (dirty ? {id, base, values} : undefined),
      [dirty, id, base, values],
    ),
  );

  useEffect(() => {
    if (dirty || !(event?.version > base.version)) return;
    const newer = baseOf(event);
    setBase(newer);
    setValues(newer.values);
  }, [event, base, dirty, setValues]);

  // Typing goes on while a save is out, so whatever follows its answer reads the values afresh.
  const typed = useRef(null);
  useEffect(() => {
    typed.current = values;
  });

  const reveal = paths => sectionsRef.current?.reveal(paths);

  async function isValid() {
    Keyboard.dismiss();
    setFailure(null);
    await form.submitForm();
    const paths = pathsIn(await form.validateForm());
    reveal(paths);
    return paths.length === 0;
  }

  function showRefusal(error) {
    const text = problemText(error);
    setFailure(text);
    if (!error.field) return;
    const path = formFieldOf(error.field, typed.current);
    form.setFieldError(path, text);
    reveal([path]);
  }

  function joinNewer(newer, from, status) {
    const merged = mergeEdits({
      base: from.values,
      mine: typed.current,
      theirs: newer.values,
    });
    setBase(newer);
    setValues(merged.values);
    setChanges(merged.changes);
    if (merged.changes.length === 0) return send(newer, status);
    scrollRef.current?.scrollTo({y: 0});
  }

  async function send(from, status) {
    const {ok, data, error, overtaken} = await save(values, from, status);
    if (overtaken)
      return joinNewer(baseOf(overtaken.by), overtaken.base, status);
    if (error) return showRefusal(error);
    if (!ok) return;
    forget();
    toast(
      t(status === 'open' ? 'host.publish.done' : 'host.form.saved'),
      'success',
    );
    (event ? goBackTo : goInstead)('HostEvent', {eventId: data.id});
  }

  /** `status` is 'open' to publish, and is otherwise left out. */
  async function submit(status) {
    if (busy || !(await isValid())) return;
    const doubted = await askAboutDoubts(values, base.values);
    if (doubted) return reveal([doubted]);
    setBusy(true);
    await send(base, status);
    setBusy(false);
  }

  function takeChange(taken) {
    setValues(withPartOf(values, base.values, taken.name));
    setChanges(
      changes.map(change =>
        change === taken ? {...change, clashes: false} : change,
      ),
    );
  }

  return {
    form,
    isRestored: Boolean(restored),
    forget,
    busy,
    checking,
    failure,
    changes,
    takeChange,
    isValid,
    submit,
    scrollRef,
    sectionsRef,
  };
}
