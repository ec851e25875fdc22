// NativeWind runs Tailwind's CLI, which reads this file from the project's own directory.
module.exports = require('../../mobile/tailwind.config');
