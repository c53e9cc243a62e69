import {createObservable} from '../../utils/observable';

/** The report being written, as {target, settle}, or null. */
export const openReport = createObservable(null);

/** Opens the report sheet for {targetType, targetId}. Resolves whether a report was sent. */
export default function report(target) {
  openReport.get()?.settle(false);
  return new Promise(resolve => {
    const settle = sent => {
      openReport.set(null);
      resolve(sent);
    };
    openReport.set({target, settle});
  });
}
