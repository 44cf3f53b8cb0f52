const { getDefaultConfig } = require('expo/metro-config');

// Every phone bundle loads this file. The contact goes in an HTTP header, so it must be ASCII.
const contact = process.env.EXPO_PUBLIC_CONTACT?.trim() ?? '';
if (!/^[\x20-\x7e]+$/.test(contact)) {
  throw new Error(
    `Set EXPO_PUBLIC_CONTACT to a website or email address in ASCII (received "${contact}"). MET Norway requires it in the User-Agent header.`,
  );
}

module.exports = getDefaultConfig(__dirname);
