export interface Wifi {
  /** The phone's IPv4 address. Without Wi-Fi it is null on Android and "0.0.0.0" on iOS. */
  getIpAddress(): Promise<string | null>;
}
