// No state is told by colour alone.
export default {
  neutral: 'ellipse-outline',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'time',
  danger: 'alert-circle',
};
