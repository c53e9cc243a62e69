export {default as block} from './block';
export {default as report} from './report';
