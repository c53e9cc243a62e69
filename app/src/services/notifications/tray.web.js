// A page has no tray, and cannot schedule anything. The bell and the inbox tell the same news.
const nothing = async () => {};

export const askPermission = nothing;
export const display = nothing;
export const replaceScheduled = nothing;
export const clear = nothing;
export const onTap = () => () => {};
