export default {
  'POST /crashes': {},
};
