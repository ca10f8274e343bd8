export { useText } from './catalogue';
export { errorText, useErrorText } from './errors';
export { useFormat } from './formats';
export { currentLocale, setLocale, useLocale, useLocaleLoaded } from './locale';
export { commonText } from './text/common';
export * from './text/labels';
