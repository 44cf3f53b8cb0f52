const { getDefaultConfig } = require('expo/metro-config');

// Every release bundle passes through here, whether Xcode, Gradle or `expo export` asks for it.
if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_CONTACT?.trim()) {
  throw new Error(
    'Set EXPO_PUBLIC_CONTACT to your website or email address. MET Norway requires a working contact in every request.',
  );
}

module.exports = getDefaultConfig(__dirname);
