/** Together, these scenarios reach every screen and state. */
module.exports = {
  ...require('./daily'),
  ...require('./meditations'),
  ...require('./personal'),
  ...require('./settings'),
};
