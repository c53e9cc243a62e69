import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {toast} from '../../../components';
import useForm from '../../../hooks/useForm';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import {goBackTo, goInstead} from '../../../navigation/go';
import {errorText} from '../../../utils/errors';
import {mergeEdits} from './formParts';
import {crossFieldErrors, fieldRules, placeProblem} from './formRules';
import {bodyOf, valuesOf} from './formValues';
import useSaveEvent from './useSaveEvent';

/** The form's state and saving. `query` is the edited event's, and is absent for a new one. */
export default function useEventForm({firstValues, query}) {
  const {t} = useTranslation();
  const latest = query?.currentData;
  // The version that the typing started from, which a save names.
  const [base, setBase] = useState(latest);
  const [initialValues] = useState(firstValues);
  const [changes, setChanges] = useState(null);
  const [failure, setFailure] = useState(null);
  const scrollRef = useRef(null);
  const sectionsRef = useRef(null);
  const {save, busy} = useSaveEvent(base);
  const form = useForm({
    initialValues,
    validationSchema: fieldRules,
    validate: crossFieldErrors,
    // Submitting only shows the errors: each button then does its own thing.
    onSubmit: async () => {},
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  const {dirty, resetForm} = form;
  useEffect(() => {
    if (dirty || !(latest?.version > base?.version)) return;
    setBase(latest);
    resetForm({values: valuesOf(latest)});
  }, [latest, base, dirty, resetForm]);

  // Typing goes on while a save is out, so whatever follows its answer reads the values afresh.
  const typed = useRef(null);
  useEffect(() => {
    typed.current = form.values;
  });

  async function isValid() {
    Keyboard.dismiss();
    setFailure(null);
    await form.submitForm();
    const names = Object.keys(await form.validateForm());
    sectionsRef.current?.reveal(names);
    return names.length === 0;
  }

  async function takeColleaguesEdit() {
    const {data: saved, error} = await query.refetch();
    if (error) return setFailure(errorText(error, 'host'));
    const theirs = valuesOf(saved);
    const merged = mergeEdits({
      base: valuesOf(base),
      mine: typed.current,
      theirs,
    });
    setBase(saved);
    resetForm({values: theirs});
    form.setValues(merged.values);
    setChanges(merged.changes);
    scrollRef.current?.scrollTo({y: 0});
  }

  function showRefusal(error) {
    if (!error.field) return setFailure(errorText(error, 'host'));
    const {name, text} = placeProblem(error, typed.current);
    form.setFieldError(name, text);
    setFailure(text);
    sectionsRef.current?.reveal([name]);
  }

  /** `status` is left out to keep the event's own. */
  async function submit(status) {
    if (!(await isValid())) return;
    const {ok, data, error} = await save({
      ...bodyOf(form.values, base),
      status,
    });
    if (error?.code === 'stale_version') return takeColleaguesEdit();
    if (error) return showRefusal(error);
    if (!ok) return;
    allowLeaving();
    const isPublished = status && data.status === 'open';
    toast(t(isPublished ? 'host.publish.done' : 'host.form.saved'), 'success');
    (base ? goBackTo : goInstead)('HostEvent', {eventId: data.id});
  }

  function takeChange(taken) {
    form.setValues({...form.values, ...taken.part});
    setChanges(
      changes.map(change =>
        change === taken ? {...change, clashes: false} : change,
      ),
    );
  }

  return {
    form,
    base,
    busy,
    failure,
    changes,
    takeChange,
    isValid,
    submit,
    scrollRef,
    sectionsRef,
  };
}
