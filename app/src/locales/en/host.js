export default {errors: {}};
