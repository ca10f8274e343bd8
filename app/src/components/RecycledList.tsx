export { FlashList as RecycledList, type FlashListRef as ListHandle } from '@shopify/flash-list';
