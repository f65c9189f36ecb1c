/** An enum, because the bundler writes its values into the loops that use them, and would look a constant up each time. */
export enum Byte {
  LineFeed = 0x0a,
  Return = 0x0d,
  Space = 0x20,
  Quote = 0x22,
  Minus = 0x2d,
  Zero = 0x30,
  Delete = 0x7f,
}
