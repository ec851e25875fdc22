const path = require('node:path');

const plugin = require('tailwindcss/plugin');

const { colorsByScheme, radii } = require('./src/theme/tokens');

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function mapTokens(tokens, mapEntry) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => mapEntry(toKebabCase(name), value)),
  );
}

function toRgbChannels(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function toCssVariables(colors) {
  return mapTokens(colors, (name, value) => [`--color-${name}`, toRgbChannels(value)]);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapTokens(colorsByScheme.light, (name) => [
        name,
        `rgb(var(--color-${name}) / <alpha-value>)`,
      ]),
    },
    extend: {
      borderRadius: mapTokens(radii, (name, value) => [name, `${value}px`]),
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': toCssVariables(colorsByScheme.light),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(colorsByScheme.dark) },
      });
    }),
  ],
};
