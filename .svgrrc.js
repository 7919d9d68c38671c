module.exports = {
  // Leaves out SVGO, which crashes on the wordmark's paths. The phone then draws
  // the same markup as the browser preview.
  plugins: ['@svgr/plugin-jsx'],
};
