// A phone has all of the app's files from the start; see the web twin.

export async function fetchRestOfApp() {}

export function askToKeepStorage() {}

export function reloadApp() {}
