const path = require('node:path');
const { PALETTES, WIDE_BREAKPOINT } = require('./theme/tokens');

const sourceDirectory = path.dirname(require.resolve('./package.json'));

function toCssVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]),
  );
}

module.exports = {
  content: [path.join(sourceDirectory, '{app,components,theme}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Replaces Tailwind's palette, so that only tokens are available as classes.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [
          name,
          `var(--color-${name})`,
        ]),
      ),
    },
    extend: { screens: { wide: `${WIDE_BREAKPOINT}px` } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toCssVariables(PALETTES.light),
        '.dark:root': toCssVariables(PALETTES.dark),
      }),
  ],
};
