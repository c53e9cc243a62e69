// A browser's first download holds the sign-in screen alone.
import {loadSecondDownload} from '../services/browser/appFiles';
// The browser offers the home screen once, and may do so before the rest has arrived.
import '../services/browser/homeScreen';
import late from './late';

const load = () => loadSecondDownload().then(() => import('./restOfApp'));

export const SignedInApp = late(load, 'SignedInApp');
export const SignUp = late(load, 'SignUp');
export const ModalHost = late(load, 'ModalHost', {unseen: true});
export const Cover = late(load, 'Cover', {unseen: true});
export const DemoSheet = late(load, 'DemoSheet', {unseen: true});

// Logging out must work even if the download does not.
export const loadFeatures = () =>
  load().then(
    ({features}) => features,
    () => [],
  );
