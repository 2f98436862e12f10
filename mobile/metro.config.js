const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper draws our Ionicons (see Themed.tsx), so its own icon font would be dead weight.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.replace('vector-icons/MaterialCommunityIcons', 'vector-icons/Ionicons'),
    platform,
  );

// The web build carries its own QR decoder.
config.resolver.assetExts.push('wasm');

module.exports = config;
