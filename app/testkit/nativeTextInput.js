// The native half of TextInput, under React Native's own JavaScript.
import {Component, createElement} from 'react';

/** What JavaScript has told the native fields to do, as `[command, label, text?]`. */
export const fieldCommands = [];

const labelOf = field => field.props.accessibilityLabel;

export const commands = {
  focus: field => fieldCommands.push(['focus', labelOf(field)]),
  blur: field => fieldCommands.push(['blur', labelOf(field)]),
  setTextAndSelection: (field, eventCount, text) =>
    fieldCommands.push(['setText', labelOf(field), text]),
};

export class NativeTextInput extends Component {
  focus = () => commands.focus(this);
  blur = () => commands.blur(this);

  render() {
    return createElement('TextInput', {...this.props, value: this.props.text});
  }
}
