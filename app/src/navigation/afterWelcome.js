// A phone has everything at launch; see the web twin.
import {features} from './restOfApp';

export {Cover, DemoSheet, ModalHost, SignedInApp, SignUp} from './restOfApp';

export const loadFeatures = async () => features;
