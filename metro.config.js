const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// MapLibre loads the map's layers and glyphs by URI, so they ship as files, not as modules.
config.resolver.assetExts.push('geojson', 'pbf');

module.exports = config;
