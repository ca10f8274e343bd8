const englishLocale = require('./locales/en.json');
const { createIntentFilter } = require('./scripts/app-links');

/** Only an https host can be verified for universal links and App Links. */
function getLinkHost() {
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
  return webUrl?.startsWith('https://') ? new URL(webUrl).hostname : null;
}

/** Extends app.json with the default permission texts, and with links to the web app's host. */
module.exports = ({ config }) => {
  const host = getLinkHost();
  return {
    ...config,
    ios: {
      ...config.ios,
      infoPlist: { ...config.ios.infoPlist, ...englishLocale.ios },
      associatedDomains: host ? [`applinks:${host}`] : undefined,
    },
    android: { ...config.android, intentFilters: host ? [createIntentFilter(host)] : undefined },
  };
};
