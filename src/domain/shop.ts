export interface Shop {
  placeId: string;
  name: string;
  lat: number;
  lon: number;
  address: string;
}
