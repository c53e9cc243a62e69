import {StyleSheet} from 'react-native';
import onScreenChange from '../../navigation/onScreenChange';
import {colors} from '../../theme';
import Dialog from './Dialog';
import Icon from '../content/Icon';
import {nextModalId, putModal, removeModal} from './modalStack';
import Row from '../controls/Row';
import SheetFrame from './SheetFrame';

function ask({kind, label, dismissed, render}) {
  return new Promise(resolve => {
    const id = nextModalId();
    const stopWatching = onScreenChange(() => answer(dismissed));
    const answer = value => {
      stopWatching();
      removeModal(id);
      resolve(value);
    };
    putModal({
      id,
      kind,
      label,
      element: render(answer),
      onClose: () => answer(dismissed),
    });
  });
}

/** Resolves true or false. Takes Dialog's props. */
export const confirm = dialogProps =>
  ask({
    kind: 'dialog',
    label: dialogProps.title,
    dismissed: false,
    render: answer => <Dialog {...dialogProps} onAnswer={answer} />,
  });

/** A menu of `options` ({value, label, icon?, hint?, danger?}), with `current` ticked. Resolves the value, or null. */
export const chooseAction = ({title, options, current}) =>
  ask({
    kind: 'sheet',
    label: title,
    dismissed: null,
    render: answer => (
      <SheetFrame title={title} onClose={() => answer(null)}>
        {options.map(({value, label, hint, ...rowProps}) => (
          <Row
            key={value}
            title={label}
            subtitle={hint}
            right={value === current && <Icon name="checkmark" size={20} />}
            aria-current={value === current}
            onPress={() => answer(value)}
            style={styles.option}
            {...rowProps}
          />
        ))}
      </SheetFrame>
    ),
  });

const styles = StyleSheet.create({option: {backgroundColor: colors.input}});
