export default {screens: []};
