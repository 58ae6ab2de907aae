const path = require('node:path');
const { colors, fontSizes } = require('./lib/theme/tokens');

module.exports = {
  content: [path.join(__dirname, '{app,components}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors, fontSize: fontSizes },
};
