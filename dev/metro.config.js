const { join } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const productionConfig = require('../metro.config')

const config = getDefaultConfig(__dirname)

// Modules must evaluate in the same order as in production.
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm')
// The app's source is outside this workspace, so Metro would not notice its changes.
config.watchFolders.push(join(__dirname, '../src'), join(__dirname, '../contracts'))

module.exports = config
