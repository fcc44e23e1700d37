const appConfig = require('../app.config');

// Asset paths are relative to the project, which here is dev/.
module.exports = { ...appConfig, icon: '../assets/images/icon.png' };
