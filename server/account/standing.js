export {removeStaff} from '../staff/team.js';
