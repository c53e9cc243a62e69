// A phone has all of its words at launch; see the web twin.
export {default as en} from './en';
export {default as ko} from './ko';
