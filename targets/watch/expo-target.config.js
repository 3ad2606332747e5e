module.exports = {
  type: 'watch',
  name: 'StillbrookWatch',
  displayName: 'Stillbrook',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/images/icon.png',
  frameworks: ['WatchConnectivity', 'WatchKit'],
  colors: {
    $accent: '#6FCBF8',
    orbHighlight: '#4FC3F7',
    orbCenter: '#0277BD',
    orbEdge: '#3949AB',
  },
};
