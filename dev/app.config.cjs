const { name, slug, scheme, backgroundColor } = require('../app.json').expo;

// Native settings come from the development client, which is built from the root project.
module.exports = { name, slug, scheme, backgroundColor, platforms: ['ios', 'android', 'web'] };
