import {getIn, useFormik} from 'formik';
import {fieldErrors} from '../utils/errors';

/** useFormik, plus the props that bind our inputs to it. Errors show once a field is left. */
export default function useForm(formikConfig) {
  const form = useFormik(formikConfig);
  const errorOf = name =>
    form.submitCount > 0 || getIn(form.touched, name)
      ? getIn(form.errors, name)
      : undefined;
  const setter = name => value => form.setFieldValue(name, value);
  return {
    ...form,
    errorOf,
    text: name => ({
      value: getIn(form.values, name),
      error: errorOf(name),
      onChangeText: setter(name),
      // An error appearing under an untouched field would move the control being tapped next.
      onBlur: () => getIn(form.values, name) && form.setFieldTouched(name),
    }),
    choice: name => ({
      value: getIn(form.values, name),
      error: errorOf(name),
      onChange: setter(name),
    }),
    tick: name => ({
      checked: getIn(form.values, name),
      error: errorOf(name),
      onChange: setter(name),
    }),
    /** Puts a 400's complaint beside its field, and says whether it could. */
    showFieldError(error) {
      const [[name, text] = []] = Object.entries(fieldErrors(error) ?? {});
      const known = Boolean(name) && getIn(form.values, name) !== undefined;
      if (known) form.setFieldError(name, text);
      return known;
    },
  };
}
