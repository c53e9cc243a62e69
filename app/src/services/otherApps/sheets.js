import {createObservable} from '../../utils/observable';

/** True from when the app's modal starts to leave until the system has dismissed it. */
export const sheetIsLeaving = createObservable(false);

/** Await it before any system screen. iOS drops or freezes one presented over a leaving modal. */
export async function sheetsOutOfTheWay() {
  // A sheet that the same press closed starts to leave at React's next commit.
  await new Promise(resolve => setTimeout(resolve));
  await sheetIsLeaving.until(isLeaving => !isLeaving);
}
