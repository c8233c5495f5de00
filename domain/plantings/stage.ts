/** What a tray physically looks like on a day. */
export type Stage =
  "planned" | "presoak" | "stack" | "blackout" | "light" | "harvest" | "harvested" | "discarded";
