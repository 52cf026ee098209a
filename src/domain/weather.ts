export interface WeatherReading {
  tempC: number;
  pressureHpa: number;
  pressureTrend3h: number;
  windKmh: number;
  windDir: number;
  cloudPct: number;
}
