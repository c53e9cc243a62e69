import {createObservable} from '../../utils/observable';

// A phone's app is on the home screen already; see the web twin.
export const wayToHomeScreen = createObservable(null);
