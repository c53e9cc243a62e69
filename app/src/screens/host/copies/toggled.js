/** The list with `item` added, or taken out if it was there. */
export const toggled = (list, item) =>
  list.includes(item) ? list.filter(other => other !== item) : [...list, item];
