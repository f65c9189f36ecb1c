export const roles = ['manager', 'consultant', 'precision', 'grower', 'staff'] as const;
export type Role = (typeof roles)[number];

const advisers = ['manager', 'consultant', 'precision'] as const;
const allButStaff = [...advisers, 'grower'] as const;

/** Who may do what. The app shows its buttons, and the backend accepts writes, by this table. */
const abilities = {
  manageFarm: ['manager'],
  manageMembers: ['manager'],
  exportFarm: ['manager'],
  manageSeasons: ['manager', 'consultant'],
  manageResources: ['manager', 'consultant'],
  editFields: ['manager', 'consultant'],
  draftFields: roles,
  editLayers: advisers,
  editControllerFiles: advisers,
  sendToMachine: roles,
  linkMachinery: allButStaff,
  /** The farm sees these members' own catalogues. Everyone else writes to the farm's. */
  bringCatalogue: ['consultant', 'precision'],
  /** These members' farms are their clients, each with an overview. */
  adviseClients: ['consultant', 'precision'],
  editProducts: allButStaff,
  editTemplates: advisers,
  observe: roles,
  recommend: allButStaff,
  issueWorkOrders: advisers,
  recordActuals: roles,
  correctOthersActuals: allButStaff,
  editOthersWork: advisers,
  seeMoney: allButStaff,
  editFinance: ['manager', 'consultant', 'grower'],
  addDocuments: roles,
  sendMessages: roles,
} as const satisfies Record<string, readonly Role[]>;

export type Ability = keyof typeof abilities;

export const can = (role: Role, ability: Ability) => (abilities[ability] as readonly Role[]).includes(role);

/** A person acting on one farm. */
export interface Actor {
  userId: string;
  name: string;
  orgId: string;
  role: Role;
}

/** Whether a record is the actor's to change: new, their own, or within `ability`. */
export const ownsOr = (actor: Actor, record: { authorId: string } | undefined, ability: Ability) =>
  !record || record.authorId === actor.userId || can(actor.role, ability);
