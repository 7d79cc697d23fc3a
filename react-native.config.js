const path = require('node:path');

module.exports = {
  dependencies: {
    'laylak-push-token': {root: path.join(__dirname, 'modules/push-token')},
  },
};
