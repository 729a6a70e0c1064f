// Each library is linked only where it is used. On Android, react-native-maps would bring Google
// Maps and play-services-location 21, on which react-native-geolocation-service (18) crashes.
module.exports = {
  dependencies: {
    'react-native-maps': { platforms: { android: null } },
    '@maplibre/maplibre-react-native': { platforms: { ios: null } },
  },
};
