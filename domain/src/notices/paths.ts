/** The links that leave the app, in shares, notifications and mail. */
export const paths = {
  item: (id: string) => `/items/${id}`,
  wardrobe: (id: string) => `/wardrobes/${id}`,
  market: (id: string) => `/markets/${id}`,
  order: (id: string) => `/orders/${id}`,
  dispute: (orderId: string) => `/orders/${orderId}/dispute`,
  draw: (id: string) => `/events/${id}`,
  payouts: () => '/payouts',
  verification: () => '/verification',
  sellerRecord: () => '/record',
};
