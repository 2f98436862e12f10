jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class MapView extends Component {
    setCamera() {}
    animateCamera() {}
    animateToRegion() {}
    render() {
      return createElement('MapView', { testID: 'google-map', ...this.props });
    }
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: 'Marker',
    Circle: 'Circle',
    PROVIDER_GOOGLE: 'google',
  };
});
