// Writes the files by which iOS and Android verify that the web host belongs to the app.
// The web export copies them from public/.
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { createAppleSiteAssociation, createAssetLinks } = require('./app-links');

const teamId = process.env.APPLE_TEAM_ID;
const fingerprints = process.env.ANDROID_CERT_FINGERPRINTS;
if (!teamId || !fingerprints)
  throw new Error('APPLE_TEAM_ID and ANDROID_CERT_FINGERPRINTS must be set in app/.env');

const outputDirectory = path.join(__dirname, '../public/.well-known');
const writeJson = (fileName, content) =>
  writeFileSync(path.join(outputDirectory, fileName), JSON.stringify(content, null, 2));

mkdirSync(outputDirectory, { recursive: true });
writeJson('apple-app-site-association', createAppleSiteAssociation(teamId));
writeJson('assetlinks.json', createAssetLinks(fingerprints.split(/\s*,\s*/)));
