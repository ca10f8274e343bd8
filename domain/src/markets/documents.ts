export interface Market {
  id: string;
  sellerId: string;
  title: string;
  opensAt: Date;
}

export interface MarketCollections {
  markets: Market;
}
