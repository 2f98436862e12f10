/** react-native-paper-dates takes no labels for its days, so the bundler and Jest hand it our button in place of Paper's. */
module.exports = (name, importer) =>
  name.endsWith('/TouchableRipple') && importer.includes('react-native-paper-dates')
    ? `${__dirname}/src/components/CalendarButton`
    : name;
