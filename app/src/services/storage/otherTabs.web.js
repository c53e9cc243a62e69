/** Hears each row that another tab writes, with its text, or null once it is removed. */
export function onOtherTabWrite(hear) {
  window.addEventListener(
    'storage',
    ({key, newValue}) => key && hear(key, newValue),
  );
}
