import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {TextInput} from 'react-native';
import {ModalHasArrived} from '../modals/modalStack';

/** TextInput, made to work in a sheet as on a page. */
export default function Input({
  value,
  onChangeText,
  autoFocus,
  ref,
  ...inputProps
}) {
  // In a sheet the value returns a render late. TextInput would write the old one back,
  // which breaks a syllable being composed.
  const [text, setText] = useState({shown: value, given: value});
  if (text.given !== value) setText({shown: value, given: value});

  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);
  // A modal's window refuses the focus until it is up. Outside one this is undefined.
  const modalHasArrived = useContext(ModalHasArrived);
  useEffect(() => {
    if (autoFocus && modalHasArrived) input.current.focus();
  }, [autoFocus, modalHasArrived]);

  return (
    <TextInput
      ref={input}
      value={text.shown}
      autoFocus={autoFocus && modalHasArrived === undefined}
      onChangeText={typed => {
        setText({shown: typed, given: value});
        onChangeText(typed);
      }}
      {...inputProps}
    />
  );
}
