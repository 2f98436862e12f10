jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class MapView extends Component {
    /** Google's map drops every command until a test calls `load()`. */
    loaded = false;
    middle;
    load() {
      this.loaded = true;
      this.props.onMapReady?.();
    }
    animateToRegion = ({ latitude, longitude }) =>
      void (this.loaded && (this.middle = { latitude, longitude }));
    setCamera = ({ center }) => this.animateToRegion(center);
    animateCamera = this.setCamera;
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
