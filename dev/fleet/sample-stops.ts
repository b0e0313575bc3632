export const SAMPLE_STOPS = [
  { address: 'Süderstraße 77, 20097 Hamburg', lat: 53.5463, lng: 10.0262 },
  { address: 'Am Sandtorkai 41, 20457 Hamburg', lat: 53.5432, lng: 9.9868 },
  { address: 'Wexstraße 14, 20355 Hamburg', lat: 53.5522, lng: 9.9824 },
  { address: 'Große Bergstraße 160, 22767 Hamburg', lat: 53.5521, lng: 9.9434 },
  { address: 'Schulterblatt 58, 20357 Hamburg', lat: 53.5613, lng: 9.9627 },
  { address: 'Osterstraße 120, 20255 Hamburg', lat: 53.5766, lng: 9.9508 },
  { address: 'Eppendorfer Baum 23, 20249 Hamburg', lat: 53.5843, lng: 9.9836 },
  { address: 'Mühlenkamp 34, 22303 Hamburg', lat: 53.5812, lng: 10.0124 },
  {
    address: 'Papenhuder Straße 26, 22087 Hamburg',
    lat: 53.5672,
    lng: 10.0191,
  },
  { address: 'Lange Reihe 71, 20099 Hamburg', lat: 53.5583, lng: 10.0123 },
];
