export {default as Guests} from './Guests';
export {default as Door} from './index';
