// All that the sign-in screen can do without.
import '../locales/laterWords';

export {default as Cover} from '../components/event/Cover';
export {default as ModalHost} from '../components/modals/ModalHost';
export {default as DemoSheet} from '../screens/auth/DemoSheet';
export {default as SignUp} from '../screens/auth/SignUp';
export {default as features} from './features';
export {default as SignedInApp} from './SignedInApp';
