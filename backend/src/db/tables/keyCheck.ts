export interface KeyCheckTables {
  /** One row, which tells the club's key from any other and gives nothing of it away. */
  keyCheck: { id: 1; fingerprint: string };
}
