// No state is told by colour alone.
export default {
  neutral: 'remove-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};
