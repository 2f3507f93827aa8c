module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle imports each migration as a string.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
