export interface Draw {
  id: string;
  title: string;
  prizeDescription: string;
  photoKeys: string[];
  winnersCount: number;
  opensAt: Date;
  closesAt: Date;
  state: 'scheduled' | 'open' | 'closed' | 'drawn';
}

export interface DrawEntry {
  id: string;
  drawId: string;
  userId: string;
  createdAt: Date;
  won: boolean;
}

export interface DrawCollections {
  draws: Draw;
  drawEntries: DrawEntry;
}
