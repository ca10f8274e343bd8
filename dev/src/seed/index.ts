export { seedDemo } from './demo';
export { openMarketSoon } from './markets';
export { seedOperator } from './members';
