// On the web a module runs when it is first used. Metro's own way of doing so misses a library's re-exports.
module.exports = { presets: [["babel-preset-expo", { web: { lazyImports: () => true } }]] };
