export {default as block} from './block';
export {default as mayPost} from './mayPost';
export {default as report} from './report';
