export interface PriceMessage {
  type: "price";
  code: string;
  lastPrice: number;
  prevClose: number | null;
  updatedAt: string;
}

export interface AlertMessage {
  type: "alert";
  code: string;
  name: string;
  pctMove: number;
  tradingDate: string;
}
