// A tag only narrows a search, and whatever it finds is checked again. So the ends of ids will do, and keep the index small.
const tag = (kind: string, ...ids: string[]) => `${kind}:${ids.map((id) => id.slice(-8)).join('')}`;

/** Finds the actuals that put a product on a field in a season. */
export const appliedTag = (seasonId: string, fieldId: string, productId: string) =>
  tag('applied', seasonId, fieldId, productId);

/** Finds a season's unfinished plans for a product. A plan can name hundreds of fields, so they are left out. */
export const plannedTag = (seasonId: string, productId: string) => tag('planned', seasonId, productId);
