module.exports = {
  type: 'widget',
  name: 'StillbrookWidget',
  displayName: 'Stillbrook',
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  // The target inherits the app's App Group only if this object exists.
  entitlements: {},
  colors: {
    $accent: { light: '#0267A8', dark: '#6FCBF8' },
    $widgetBackground: { light: '#01579B', dark: '#0B1722' },
    gradientStart: { light: '#0267A8', dark: '#203653' },
    gradientEnd: { light: '#3949AB', dark: '#231D45' },
  },
  images: {
    landscapeLight: '../../assets/images/widget-landscape-light.png',
    landscapeDark: '../../assets/images/widget-landscape-dark.png',
  },
};
