export { CouponsScreen } from './CouponsScreen';
export { PromotionScreen } from './PromotionScreen';
