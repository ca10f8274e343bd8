const { android, ios } = require('../app.json').expo;

/** The web paths that open the installed app. Others, such as the terms, stay in the browser. */
const PATH_PREFIXES = [
  '/events/',
  '/items/',
  '/markets/',
  '/orders/',
  '/payouts',
  '/record',
  '/verification',
  '/wardrobes/',
];

const createIntentFilter = (host) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
});

const createAppleSiteAssociation = (teamId) => ({
  applinks: {
    details: [
      {
        appIDs: [`${teamId}.${ios.bundleIdentifier}`],
        components: PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` })),
      },
    ],
  },
});

const createAssetLinks = (fingerprints) => [
  {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: android.package,
      sha256_cert_fingerprints: fingerprints,
    },
  },
];

module.exports = { createAppleSiteAssociation, createAssetLinks, createIntentFilter };
