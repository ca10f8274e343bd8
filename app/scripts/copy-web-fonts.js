// Metro cannot bundle the files that a stylesheet names, so the web build serves them from public/.
const { cpSync } = require('node:fs');
const path = require('node:path');

const stylesheet =
  require.resolve('pretendard/dist/web/variable/pretendardvariable-dynamic-subset.css');
const slices = 'woff2-dynamic-subset';
const target = path.join(__dirname, '../public/fonts');

cpSync(stylesheet, path.join(target, 'pretendard.css'));
cpSync(path.join(path.dirname(stylesheet), slices), path.join(target, slices), { recursive: true });
