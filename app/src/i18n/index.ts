export { useText, type Translate } from './catalogue';
export { errorText, useErrorText } from './errors';
export { useFormat, type Formats } from './formats';
export { currentLocale, setLocale, useLocale, useLocaleLoaded } from './locale';
export { commonText } from './text/common';
export * from './text/labels';
