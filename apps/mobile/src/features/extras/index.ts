export { ExtrasList } from './extras-list';
export { SeatMapScreen } from './seat-map-screen';
export { ShopGate } from './shop-gate';
export type { Shop } from './shop';
export { tripChoices } from './trip-choices';
