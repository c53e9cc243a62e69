// A phone has no page around the app; see the web twin.

export function setPageLanguage() {}

export function resetPageAddress() {}

export const reloadWhenOtherTabChanges = () => () => {};

export const isSendKey = () => false;

export const askBeforeUnload = () => () => {};
