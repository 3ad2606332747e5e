module.exports = {
  dependencies: {
    // Its Android class does not compile. Android uses modules/wear-data-layer instead.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
