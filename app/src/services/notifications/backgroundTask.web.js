// A closed page cannot run.
const nothing = async () => {};

export const start = nothing;
export const stop = nothing;
